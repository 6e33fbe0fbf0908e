import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, Text } from '../../../components';
import { GUTTER, useTheme } from '../../../theme';
import { Floating } from './Floating';

export function SearchPill({ isLoading }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Floating onPress={() => navigation.navigate('Search')} style={styles.pill}>
      <Icon name="search" tone="accent" />
      <Text tone="secondaryText" numberOfLines={1} style={styles.prompt}>
        Search shops, types or streets
      </Text>
      {isLoading && (
        <ActivityIndicator aria-label="Loading places" color={colors.accent} />
      )}
    </Floating>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 54,
    marginHorizontal: GUTTER,
    paddingHorizontal: 18,
    gap: 12,
  },
  prompt: { flex: 1, fontSize: 16 },
});
