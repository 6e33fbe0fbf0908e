import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { Touchable } from './buttons/Touchable';

/** A rounded surface, which is a button when it has `onPress`. */
export function Card({ style, ...props }) {
  const { colors } = useTheme();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface
      style={[
        styles.card,
        {
          backgroundColor: colors.card,
          borderColor: colors.hairline,
          boxShadow: colors.shadow,
        },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 16, borderWidth: 1, padding: 14, gap: 8 },
});
