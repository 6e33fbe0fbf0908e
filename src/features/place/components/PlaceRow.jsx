import { StyleSheet, View } from 'react-native';
import { formatMiles } from '../../../../domain/distance';
import { Card, StatusPill, Text } from '../../../components';
import { categoryOf } from '../../../../domain/categories';
import { STATUS_LOOKS } from '../data/statusLooks';
import { CategoryDisc } from './CategoryDisc';

export function PlaceRow({ place, miles, note, onPress }) {
  const { icon, tone, short } = STATUS_LOOKS[place.ownershipStatus];
  const category = categoryOf(place).label;
  const distance = miles === undefined ? null : formatMiles(miles);
  return (
    <Card testID="place-row" onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <CategoryDisc categoryId={place.categoryId} />
        <View style={styles.copy}>
          <Text variant="strong" numberOfLines={2}>
            {place.name}
          </Text>
          <Text variant="small" tone="secondaryText" numberOfLines={1}>
            {[category, place.street].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View style={styles.figures}>
          {distance && <Text variant="strong">{distance}</Text>}
          <StatusPill label={short} icon={icon} tone={tone} />
        </View>
      </View>
      {Boolean(note) && <Text tone="secondaryText">{note}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, paddingHorizontal: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  copy: { flex: 1, gap: 1 },
  figures: { alignItems: 'flex-end', gap: 3 },
});
