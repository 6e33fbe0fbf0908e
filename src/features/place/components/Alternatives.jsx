import { StyleSheet, View } from 'react-native';
import { SectionLabel, SkeletonRows } from '../../../components';
import { useNearestIndependents } from '../hooks/useNearestIndependents';
import { PlaceRow } from './PlaceRow';

const COUNT = 3;

export function Alternatives({ place, onOpen }) {
  const { rows } = useNearestIndependents(place, place.categoryId, COUNT + 1);
  // A saved answer may still list this place, from before it was bought.
  const others = rows?.filter(row => row.place.id !== place.id).slice(0, COUNT);
  if (others?.length === 0) return null;
  return (
    <View
      role="group"
      aria-label="Independents near this place"
      style={styles.list}
    >
      <SectionLabel>Independents near this place</SectionLabel>
      {others ? (
        others.map(row => (
          <PlaceRow
            key={row.place.id}
            {...row}
            onPress={() => onOpen(row.place)}
          />
        ))
      ) : (
        <SkeletonRows count={COUNT} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 10 } });
