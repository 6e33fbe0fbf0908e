export { CreditsScreen } from './screens/CreditsScreen';
export { MoreScreen } from './screens/MoreScreen';
export { PrivacyScreen } from './screens/PrivacyScreen';
export { SettingsScreen } from './screens/SettingsScreen';
