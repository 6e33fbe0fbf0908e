import { memo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { CATEGORIES, categoryById } from '../../../../domain/categories';
import { Icon, Text, Touchable } from '../../../components';
import { categoryFiltered } from '../../../store/slices/mapSlice';
import { GUTTER, useTheme } from '../../../theme';
import { CategoryDisc } from '../../place';

const EVERYDAY = [
  'cafe',
  'restaurant',
  'grocer',
  'books',
  'vet',
  'dentist',
  'salon',
  'gym',
  'hardware',
  'bike',
];
const CHIPS = [
  ...EVERYDAY.map(categoryById),
  ...CATEGORIES.filter(({ id }) => !EVERYDAY.includes(id)).sort((a, b) =>
    a.plural < b.plural ? -1 : 1,
  ),
];

function Chip({ category, isChosen, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-label={category.plural}
      aria-checked={isChosen}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          {
            backgroundColor: isChosen ? colors.accentTint : colors.card,
            borderColor: isChosen ? colors.accent : colors.hairline,
            boxShadow: colors.shadow,
          },
        ]}
      >
        <CategoryDisc categoryId={category.id} size={26} />
        <Text
          variant="small"
          tone={isChosen ? 'accent' : 'text'}
          style={styles.label}
        >
          {category.plural}
        </Text>
        {isChosen && <Icon name="close" tone="accent" size={13} />}
      </View>
    </Touchable>
  );
}

export const CategoryChips = memo(function CategoryChips() {
  const dispatch = useDispatch();
  const chosenId = useSelector(state => state.map.categoryId);
  // The strip starts at its left end, where a filter in force must be seen.
  const [chips] = useState(() =>
    [...CHIPS].sort((a, b) => (b.id === chosenId) - (a.id === chosenId)),
  );
  const chip = category => (
    <Chip
      category={category}
      isChosen={category.id === chosenId}
      onPress={() =>
        dispatch(
          categoryFiltered(category.id === chosenId ? null : category.id),
        )
      }
    />
  );
  return (
    <FlatList
      horizontal
      data={chips}
      extraData={chosenId}
      renderItem={({ item }) => chip(item)}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    />
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  chips: { paddingHorizontal: GUTTER, paddingVertical: 4, gap: 6 },
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 4,
    paddingRight: 12,
    borderRadius: 999,
    borderWidth: 1,
  },
  label: { fontWeight: '600' },
});
