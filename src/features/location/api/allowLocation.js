import * as Linking from 'expo-linking';
import { locateDevice } from './locateDevice';

/** Once the system no longer asks, only its settings can grant location. */
export const allowLocationAction = status =>
  status === 'blocked'
    ? { label: 'Open settings', onPress: () => Linking.openSettings() }
    : { label: 'Enable location', onPress: () => locateDevice() };
