import { Image, StyleSheet, View } from 'react-native';
import { CATEGORY_GROUPS } from '../../../../domain/categories';
import { PIN_IMAGES } from '../../../assets/pins';
import { SectionLabel, Sheet, Text } from '../../../components';

const MARKS = [
  {
    pin: 'cafe',
    title: 'Independent',
    meaning: 'A solid disc. Locally owned, as far as we know.',
  },
  {
    pin: 'cafe-chain',
    title: 'Chain',
    meaning: 'A gray ring. Part of a chain or a larger company.',
  },
  {
    pin: 'cafe-pe',
    title: 'Private equity',
    meaning: 'A red badge. Owned or backed by a private equity firm.',
  },
];

export function LegendSheet(sheetProps) {
  return (
    <Sheet title="Legend" {...sheetProps}>
      {MARKS.map(({ pin, title, meaning }) => (
        <View key={pin} style={styles.mark}>
          <Image aria-hidden source={PIN_IMAGES[pin]} style={styles.pin} />
          <View style={styles.copy}>
            <Text variant="strong">{title}</Text>
            <Text variant="small" tone="secondaryText">
              {meaning}
            </Text>
          </View>
        </View>
      ))}
      <SectionLabel>Colors</SectionLabel>
      <View style={styles.groups}>
        {Object.values(CATEGORY_GROUPS).map(({ label, color }) => (
          <View key={label} style={styles.group}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text variant="small">{label}</Text>
          </View>
        ))}
      </View>
      <Text variant="small" tone="secondaryText">
        Small dots are more places, and numbers count the places in an area.
        Zoom in to see them. Press and hold the map to report a missing place.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  pin: { width: 44, height: 44 },
  copy: { flex: 1 },
  groups: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 8 },
  group: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 14, height: 14, borderRadius: 7 },
});
