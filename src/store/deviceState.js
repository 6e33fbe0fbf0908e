import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAction } from '@reduxjs/toolkit';
import Toast from 'react-native-toast-message';

const KEPT_SLICES = ['preferences', 'watched'];

const keyOf = slice => `v1:${slice}`;

export const deviceStateRestored = createAction('deviceStateRestored');

function saveSlice(slice, state) {
  AsyncStorage.setItem(keyOf(slice), JSON.stringify(state)).catch(() =>
    Toast.show({
      text1: 'Could not save on this device',
      text2: 'Free some storage, or this change is lost when the app closes.',
    }),
  );
}

/** Loads the slices kept on the device, then saves each change to them. */
export async function restoreDeviceState(store) {
  const stored = await AsyncStorage.multiGet(KEPT_SLICES.map(keyOf));
  store.dispatch(
    deviceStateRestored(
      Object.fromEntries(
        KEPT_SLICES.map((slice, index) => [
          slice,
          JSON.parse(stored[index][1]),
        ]),
      ),
    ),
  );
  let previous = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    for (const slice of KEPT_SLICES) {
      if (state[slice] !== previous[slice]) saveSlice(slice, state[slice]);
    }
    previous = state;
  });
}
