import { StyleSheet, View } from 'react-native';
import { Button } from './buttons/Button';
import { IconDisc } from './Icon';
import { Text } from './Text';

/** Says why nothing is here and, with `action`, what to do next. */
export function EmptyState({ icon, title, message, action }) {
  return (
    <View style={styles.empty}>
      <IconDisc icon={icon} size={64} />
      <Text variant="strong" style={styles.centred}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text tone="secondaryText" style={styles.centred}>
          {message}
        </Text>
      )}
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 36,
  },
  centred: { textAlign: 'center' },
});
