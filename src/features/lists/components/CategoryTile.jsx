import { StyleSheet } from 'react-native';
import { Card, Text } from '../../../components';
import { CategoryDisc } from '../../place';

export function CategoryTile({ category, onPress }) {
  return (
    <Card aria-label={category.plural} onPress={onPress} style={styles.tile}>
      <CategoryDisc categoryId={category.id} size={48} />
      <Text variant="strong" style={styles.label}>
        {category.plural}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 10,
    paddingVertical: 12,
    borderRadius: 12,
  },
  label: { textAlign: 'center' },
});
