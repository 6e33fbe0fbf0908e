import { StyleSheet } from 'react-native';
import { Text } from '../../../components';
import { useTheme } from '../../../theme';
import { openLink } from '../../place';

export function MapCredit({ bottom }) {
  const { colors } = useTheme();
  return (
    <Text
      role="link"
      variant="caption"
      tone="secondaryText"
      maxFontSizeMultiplier={1.3}
      onPress={() => openLink('https://www.openstreetmap.org/copyright')}
      style={[
        styles.credit,
        { bottom: bottom + 4, backgroundColor: colors.card },
      ]}
    >
      © OpenStreetMap contributors
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    right: 12,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 6,
    overflow: 'hidden',
  },
});
