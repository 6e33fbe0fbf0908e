import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
// Keeps the token out of backups, and so off any other phone.
const OPTIONS = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

export const tokenStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: text => SecureStore.setItemAsync(KEY, text, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
