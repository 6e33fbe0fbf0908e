import { StyleSheet, View } from 'react-native';
import { CATEGORIES, CATEGORY_GROUPS } from '../../../../domain/categories';
import { FadeInSection, Screen, SectionLabel, Text } from '../../../components';
import { LocationPrompt } from '../../location';
import { CategoryTile } from '../components/CategoryTile';

const inPairs = items =>
  items.flatMap((item, index) =>
    index % 2 ? [] : [items.slice(index, index + 2)],
  );

const SECTIONS = Object.entries(CATEGORY_GROUPS).map(([id, { label }]) => ({
  label,
  pairs: inPairs(CATEGORIES.filter(category => category.group === id)),
}));

export function CategoryGridScreen({ navigation }) {
  return (
    <Screen title="Top lists" back={false}>
      <Text tone="secondaryText">The nearest independents of each kind.</Text>
      <LocationPrompt withoutLocation="Lists start from the map center." />
      {SECTIONS.map(({ label, pairs }, order) => (
        <FadeInSection key={label} order={order} style={styles.section}>
          <SectionLabel>{label}</SectionLabel>
          {pairs.map(pair => (
            <View key={pair[0].id} style={styles.pair}>
              {pair.map(category => (
                <CategoryTile
                  key={category.id}
                  category={category}
                  onPress={() =>
                    navigation.navigate('TopList', { categoryId: category.id })
                  }
                />
              ))}
            </View>
          ))}
        </FadeInSection>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: 14 },
  pair: { flexDirection: 'row', gap: 14 },
});
