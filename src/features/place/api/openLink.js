import * as Linking from 'expo-linking';
import { Platform, Linking as PageLinking } from 'react-native';
import { showToast } from '../../../components';

// In a browser, expo-linking would replace the app with the page.
const { openURL } =
  Platform.OS === 'web'
    ? { openURL: url => PageLinking.openURL(url) }
    : Linking;

export const openLink = url =>
  openURL(url).catch(() =>
    showToast({ title: 'No app here can open this', message: url }),
  );
