import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { cellAt, cellId } from '../../../../domain/cells';
import { viewTouchesCoverage } from '../../../../domain/coverage';
import { changeNews } from '../../../../domain/ownershipWording';
import { api } from '../../../api/client';
import { useOnline } from '../../../api/useOnline';
import { useServerInfo } from '../../../api/useServerInfo';
import { Notice, OfflineNotice, StatusPill } from '../../../components';
import { categoryFiltered } from '../../../store/slices/mapSlice';
import { flaggedShown } from '../../../store/slices/preferencesSlice';
import { newsRead } from '../../../store/slices/watchedSlice';
import { GUTTER, useTheme } from '../../../theme';
import { LocationPrompt } from '../../location';
import { showPlaceOnMap, showPointOnMap } from '../api/showOnMap';
import { NEIGHBOURHOOD_ZOOM } from '../data/zooms';

function ChangeNews({ style }) {
  const dispatch = useDispatch();
  const place = useSelector(state => state.watched.news[0]);
  if (!place) return null;
  const markRead = () => dispatch(newsRead(place));
  const open = () => {
    markRead();
    showPlaceOnMap(place);
  };
  return (
    <Notice
      tone="warning"
      icon="bell"
      message={changeNews(place)}
      action={{ label: 'View', onPress: open }}
      onDismiss={markRead}
      style={style}
    />
  );
}

function NothingHere({ view, message, style }) {
  const bbox = cellId(cellAt(view.centre));
  const { data: area } = useQuery({
    queryKey: ['nearestArea', bbox],
    queryFn: async () =>
      (await api.get(`/areas/nearest?bbox=${bbox}`)).data.area,
  });
  const go = () => showPointOnMap({ ...area, zoom: NEIGHBOURHOOD_ZOOM });
  return (
    <Notice
      icon="map-marker"
      message={message}
      action={
        area
          ? { label: `Go to ${area.label ?? 'nearest places'}`, onPress: go }
          : undefined
      }
      style={style}
    />
  );
}

function AllFiltered({ style }) {
  const dispatch = useDispatch();
  const hasCategory = useSelector(state => state.map.categoryId !== null);
  const notice = hasCategory
    ? {
        message: 'None of this kind in view.',
        label: 'Show all',
        remedy: categoryFiltered(null),
      }
    : {
        message: 'Only chains or PE here.',
        label: 'Show them',
        remedy: flaggedShown(true),
      };
  return (
    <Notice
      icon="filter"
      message={notice.message}
      action={{ label: notice.label, onPress: () => dispatch(notice.remedy) }}
      style={style}
    />
  );
}

function ViewNotice({ view, emptiness, style }) {
  const isOnline = useOnline();
  if (!isOnline) return <OfflineNotice style={style} />;
  if (!view) return null;
  if (!viewTouchesCoverage(view.box)) {
    return (
      <NothingHere
        view={view}
        message="Coverage: United States."
        style={style}
      />
    );
  }
  if (emptiness === 'nothing')
    return (
      <NothingHere view={view} message="No places here yet." style={style} />
    );
  return emptiness === 'filtered' ? <AllFiltered style={style} /> : null;
}

export function MapNotices({ view, emptiness, locateCount, isQuiet }) {
  const raised = { boxShadow: useTheme().colors.raisedShadow };
  const { sample } = useServerInfo();
  const status = useSelector(state => state.location.status);
  // A dismissed prompt returns when the problem changes or locate-me is tapped.
  const problem = `${status} ${locateCount}`;
  const [dismissed, setDismissed] = useState(null);
  return (
    <View style={styles.notices}>
      {sample && (
        <View style={styles.sample}>
          <StatusPill
            tone="warning"
            icon="flask"
            label="Sample data: a made-up town"
          />
        </View>
      )}
      <ChangeNews style={raised} />
      <ViewNotice
        view={view}
        emptiness={isQuiet ? null : emptiness}
        style={raised}
      />
      {!isQuiet && dismissed !== problem && (
        <LocationPrompt
          withoutLocation="Using the map center."
          onDismiss={() => setDismissed(problem)}
          style={raised}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: GUTTER, gap: 6, pointerEvents: 'box-none' },
  sample: { alignSelf: 'center' },
});
