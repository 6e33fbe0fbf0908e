import FontAwesome from '@expo/vector-icons/FontAwesome';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';

export function Icon({ name, size = 18, tone = 'secondaryText', style }) {
  const { colors } = useTheme();
  return (
    <FontAwesome
      aria-hidden
      name={name}
      size={size}
      color={colors[tone]}
      style={style}
    />
  );
}

/** `tone` is accent, danger, warning or neutral. */
export function IconDisc({ icon, tone = 'accent', size = 42 }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Icon name={icon} tone={tone} size={Math.round(size * 0.43)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});
