import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { Sheet } from '../../../components';
import {
  destinationChosen,
  placeSelected,
  viewSettled,
} from '../../../store/slices/mapSlice';
import { SHEET_RADIUS, useTheme } from '../../../theme';
import { PlaceCard, PlaceList, useSavedPlaceRefresh } from '../../place';
import { CategoryChips } from '../components/CategoryChips';
import { InViewSheet } from '../components/InViewSheet';
import { LegendSheet } from '../components/LegendSheet';
import { MapCanvas } from '../components/MapCanvas';
import { MapControls } from '../components/MapControls';
import { MapCredit } from '../components/MapCredit';
import { MapNotices } from '../components/MapNotices';
import { SearchPill } from '../components/SearchPill';
import { collection, placeFeature, pointFeature } from '../data/features';
import { placeLayers } from '../data/layers';
import { nearestFeature, placesAtSpot, positionOf } from '../data/taps';
import { useCameraControl } from '../hooks/useCameraControl';
import { useMapContent } from '../hooks/useMapContent';
import { useMapSheets } from '../hooks/useMapSheets';

const CLUSTER_ZOOM_STEP = 2;
const SEARCH_HEIGHT = 64;

const useOneFeature = (item, toFeature) =>
  useMemo(() => collection(item ? [toFeature(item)] : []), [item, toFeature]);

export function MapScreen({ navigation }) {
  const dispatch = useDispatch();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { view, categoryId, selected, destination } = useSelector(
    state => state.map,
  );
  const showsFlagged = useSelector(state => state.preferences.showsFlagged);
  const position = useSelector(state => state.location.position);
  const filter = useMemo(
    () => ({ showsFlagged, categoryId }),
    [showsFlagged, categoryId],
  );
  const content = useMapContent(view, filter);
  const camera = useCameraControl();
  useSavedPlaceRefresh(!content.isLoading);

  const [locateCount, setLocateCount] = useState(0);
  const [height, setHeight] = useState(useWindowDimensions().height);
  const { panel, setPanel, openSheet, sheetProps, open } = useMapSheets(
    height - insets.top,
  );
  const { heights, isExpanded } = sheetProps;
  const creditOffset = openSheet
    ? heights[isExpanded ? 'expanded' : 'resting']
    : SHEET_RADIUS;

  function mapPressed({ point, features }) {
    const tapped = features.length > 0 ? nearestFeature(features, point) : null;
    if (selected && tapped?.properties.id === selected.id) return;
    setPanel(null);
    dispatch(placeSelected(null));
    if (!tapped) return;
    if (tapped.properties.count) {
      dispatch(
        destinationChosen({
          ...positionOf(tapped),
          zoom: view.zoom + CLUSTER_ZOOM_STEP,
        }),
      );
      return;
    }
    const places = placesAtSpot(tapped.properties.id, content.places, filter);
    if (places.length > 1) setPanel({ kind: 'choice', places });
    else if (places.length === 1) open(places[0]);
  }

  const layers = useMemo(
    () => placeLayers(theme, filter, content.hasPins),
    [theme, filter, content.hasPins],
  );
  // On phones, layers stack in the order of their sources.
  const sources = {
    places: content.pins,
    device: useOneFeature(position, pointFeature),
    clusters: content.clusters,
    selected: useOneFeature(selected, placeFeature),
  };

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setHeight(layout.height)
      }
    >
      <MapCanvas
        initialCamera={camera.initialCamera}
        destination={destination}
        sources={sources}
        layers={layers}
        coveredHeight={
          selected ? heights.resting - SEARCH_HEIGHT - insets.top : 0
        }
        creditOffset={creditOffset}
        isLoading={content.isLoading}
        onViewChange={settled => dispatch(viewSettled(settled))}
        onGesture={camera.onGesture}
        onPress={mapPressed}
        onLongPress={pin =>
          navigation.navigate('Report', { missing: true, pin })
        }
      />
      {!isExpanded && (
        <View style={[styles.top, { top: insets.top + 10 }]}>
          <SearchPill isLoading={content.isLoading} />
          {selected ? <View style={styles.gap} /> : <CategoryChips />}
          <MapNotices
            view={view}
            emptiness={content.emptiness}
            locateCount={locateCount}
            isQuiet={Boolean(openSheet)}
          />
        </View>
      )}
      {!openSheet && (
        <MapControls
          onLocate={() => {
            setLocateCount(locateCount + 1);
            camera.locate();
          }}
          onList={() => setPanel({ kind: 'list' })}
          onLegend={() => setPanel({ kind: 'legend' })}
        />
      )}
      <MapCredit bottom={creditOffset} />
      {selected && (
        <PlaceCard
          key={selected.id}
          place={selected}
          onOpen={open}
          {...sheetProps}
        />
      )}
      {openSheet === 'legend' && <LegendSheet {...sheetProps} />}
      {openSheet === 'list' && (
        <InViewSheet
          view={view}
          places={content.places}
          filter={filter}
          onOpen={open}
          {...sheetProps}
        />
      )}
      {openSheet === 'choice' && (
        <Sheet
          title={`${panel.places.length} places here`}
          scroll={false}
          {...sheetProps}
        >
          <PlaceList
            rows={panel.places.map(place => ({ place }))}
            onOpen={open}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  top: {
    position: 'absolute',
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    gap: 2,
    pointerEvents: 'box-none',
  },
  gap: { height: 4 },
});
