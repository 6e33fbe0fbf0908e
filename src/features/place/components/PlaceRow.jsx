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
  // A line never breaks between a house number and its street.
  const street = place.street?.replace(' ', '\u00a0');
  return (
    <Card testID="place-row" onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <CategoryDisc categoryId={place.categoryId} />
        <View style={styles.copy}>
          <View style={styles.line}>
            <Text variant="strong" numberOfLines={2} style={styles.fill}>
              {place.name}
            </Text>
            {distance && <Text variant="strong">{distance}</Text>}
          </View>
          <View style={styles.line}>
            <Text
              variant="small"
              tone="secondaryText"
              numberOfLines={2}
              style={[styles.fill, styles.details]}
            >
              {[category, street].filter(Boolean).join(' · ')}
            </Text>
            <StatusPill label={short} icon={icon} tone={tone} />
          </View>
        </View>
      </View>
      {Boolean(note) && <Text tone="secondaryText">{note}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, paddingHorizontal: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  copy: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  fill: { flex: 1 },
  details: { paddingTop: 2 },
});
