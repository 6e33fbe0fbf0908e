import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { Touchable } from './buttons/Touchable';
import { Icon } from './Icon';
import { Text } from './Text';

/** A tinted line of news, with an optional `action` of `{ label, onPress }`. */
export function Notice({
  message,
  icon = 'info-circle',
  tone = 'neutral',
  action,
  onDismiss,
  style,
}) {
  const { colors } = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <Icon name={icon} tone={tone} size={16} />
      <Text variant="small" tone={tone} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="small" tone={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <Touchable
          aria-label="Dismiss"
          onPress={onDismiss}
          style={styles.dismiss}
        >
          <Icon name="close" tone={tone} size={14} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: 14,
  },
  message: {
    flexShrink: 1,
    flexGrow: 1,
    paddingVertical: 10,
    fontWeight: '500',
  },
  action: { maxWidth: '50%', justifyContent: 'center' },
  actionLabel: {
    fontWeight: '700',
    textAlign: 'center',
    textDecorationLine: 'underline',
  },
  dismiss: {
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -10,
    marginRight: -14,
  },
});
