import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { fill: 'button', edge: 'button', tone: 'buttonLabel' },
  secondary: { fill: 'card', edge: 'outline', tone: 'text' },
  danger: { fill: 'dangerTint', edge: 'dangerTint', tone: 'danger' },
  plain: { tone: 'accent' },
};

export function Button({
  label,
  icon,
  kind = 'primary',
  busy,
  disabled,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { fill, edge, tone } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled || busy}
      style={[
        styles.button,
        {
          backgroundColor: colors[fill],
          borderColor: colors[edge] ?? 'transparent',
        },
        style,
      ]}
      {...props}
    >
      {busy && <ActivityIndicator aria-label="Working" color={colors[tone]} />}
      {icon && !busy && <Icon name={icon} tone={tone} size={16} />}
      <Text variant="strong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: 22,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
