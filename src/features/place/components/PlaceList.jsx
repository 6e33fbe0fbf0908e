import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SHEET_RADIUS } from '../../../theme';
import { PlaceRow } from './PlaceRow';

/** `rows` are `{ place, miles }`. */
export function PlaceList({ rows, onOpen, header, empty }) {
  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.place.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <PlaceRow {...item} onPress={() => onOpen(item.place)} />
        </View>
      )}
      ListHeaderComponent={header && <View style={styles.item}>{header}</View>}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    padding: GUTTER,
    paddingTop: 12,
    paddingBottom: GUTTER + SHEET_RADIUS,
  },
  item: { paddingBottom: 10, gap: 10 },
});
