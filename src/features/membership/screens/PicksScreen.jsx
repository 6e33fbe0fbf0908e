import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  MenuRow,
  Notice,
  Screen,
  SectionLabel,
  SkeletonRows,
} from '../../../components';
import { GUTTER, SHEET_RADIUS } from '../../../theme';
import { useOrigin } from '../../location';
import { showPlaceOnMap } from '../../map';
import { PlaceRow } from '../../place';
import { LoadFailure } from '../components/LoadFailure';
import { usePicks } from '../hooks/usePicks';
import { pickRows } from '../pickRows';
import { countPicks } from '../wording';

function countLocked({ recommendations, earlyCategories }) {
  if (recommendations.some(pick => pick.early)) return 0;
  return earlyCategories.reduce((sum, { count }) => sum + count, 0);
}

const rowType = row => (row.heading ? 'heading' : 'pick');

function renderRow({ item: { heading, place, miles, note } }) {
  return (
    <View style={styles.row}>
      {heading ? (
        <SectionLabel>{heading}</SectionLabel>
      ) : (
        <PlaceRow
          place={place}
          miles={miles}
          note={note}
          onPress={() => showPlaceOnMap(place)}
        />
      )}
    </View>
  );
}

export function PicksScreen() {
  const navigation = useNavigation();
  const { origin, fromDevice } = useOrigin();
  const picks = usePicks();
  const { data } = picks;
  const rows = useMemo(
    () => pickRows(data?.recommendations ?? [], origin),
    [data, origin],
  );
  const locked = data ? countLocked(data) : 0;

  const header = (
    <View style={styles.header}>
      <LoadFailure query={picks} />
      {picks.isPending && <SkeletonRows />}
      {locked > 0 && (
        <MenuRow
          icon="lock"
          title={`Members see ${countPicks(locked)} early`}
          subtitle="Join to unlock early recommendations"
          onPress={() => navigation.navigate('Membership')}
        />
      )}
      {rows.length > 0 && !fromDevice && (
        <Notice icon="map-o" message="Distances are from the map center." />
      )}
      {data && rows.length === 0 && (
        <EmptyState
          icon="star-o"
          title={locked > 0 ? 'No public picks yet' : 'No picks yet'}
          message="Picks arrive one category at a time. Meanwhile, top lists show the independent places nearest you."
          action={{
            label: 'Open top lists',
            kind: 'secondary',
            onPress: () => navigation.navigate('TopLists'),
          }}
        />
      )}
    </View>
  );

  return (
    <Screen title="Picks" back={false} scroll={false}>
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={rowType}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: GUTTER, paddingBottom: GUTTER + SHEET_RADIUS },
  header: { gap: 10 },
  row: { paddingTop: 10 },
});
