import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { errorMessage } from '../api/client';
import { useTheme } from '../theme';
import { Touchable } from './buttons/Touchable';
import { Card } from './Card';
import { Text } from './Text';

/** `action` is `{ label, onPress }`. */
export function showToast({ title, message, action }) {
  Toast.show({
    text1: title,
    text2: message,
    props: { action },
    visibilityTime: action ? 9000 : 4000,
  });
}

export function showFailure(title, error, retry) {
  showToast({
    title,
    message: errorMessage(error),
    action: retry && { label: 'Retry', onPress: retry },
  });
}

function ToastCard({ text1, text2, isVisible, props: { action } }) {
  const { colors } = useTheme();
  if (!isVisible) return null;
  return (
    <Card
      role="alert"
      style={[
        styles.toast,
        { borderColor: colors.outline, boxShadow: colors.raisedShadow },
      ]}
    >
      <View style={styles.copy}>
        <Text variant="strong">{text1}</Text>
        {Boolean(text2) && (
          <Text variant="small" tone="secondaryText">
            {text2}
          </Text>
        )}
      </View>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <Text variant="strong" tone="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Card>
  );
}

// The library's default type; all our toasts look alike.
const LAYOUTS = { success: toast => <ToastCard {...toast} /> };

export function ToastHost() {
  return <Toast config={LAYOUTS} topOffset={useSafeAreaInsets().top + 12} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 14,
    paddingHorizontal: 18,
  },
  copy: { flex: 1, gap: 2 },
  action: { alignItems: 'center', justifyContent: 'center' },
});
