import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components';
import { useTheme } from '../../../theme';

/** A pill or disc that floats over the map. */
export function Floating({ style, ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable
      style={[
        styles.floating,
        {
          backgroundColor: colors.card,
          borderColor: colors.hairline,
          boxShadow: colors.raisedShadow,
        },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  floating: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: 999,
    borderWidth: 1,
  },
});
