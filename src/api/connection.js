import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { api, isUnreachable } from './client';

const RECHECK_MS = 5000;

/** Online means that the device has a network and our server answers on it. */
export function watchConnection() {
  // NetInfo would otherwise poll an outside host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const recheck = () => api.get('/health').catch(() => {});

  const interceptor = api.interceptors.response.use(
    response => {
      onlineManager.setOnline(true);
      return response;
    },
    error => {
      if (isUnreachable(error)) onlineManager.setOnline(false);
      throw error;
    },
  );
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else if (!onlineManager.isOnline()) recheck();
  });
  const timer = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) recheck();
  }, RECHECK_MS);
  const appState = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );

  return () => {
    api.interceptors.response.eject(interceptor);
    stopNetInfo();
    clearInterval(timer);
    appState?.remove();
  };
}
