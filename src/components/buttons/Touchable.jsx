import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../theme';

/** Anything tappable: thumb-sized, and dimmed while pressed or disabled. */
export function Touchable({ style, disabled, role = 'button', ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || disabled) && styles.dimmed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  dimmed: { opacity: 0.55 },
});
