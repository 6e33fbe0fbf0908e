import * as Location from 'expo-location';
import { store } from '../../../store';
import { locationChanged } from '../../../store/slices/locationSlice';
import { locationRemembered } from '../../../store/slices/preferencesSlice';

const PATIENCE_MS = 10_000;
const APPROXIMATE_METRES = 1000;

const report = change => store.dispatch(locationChanged(change));

async function readPosition(mayAsk) {
  const permission = await (mayAsk
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!permission.granted) {
    report({
      status: permission.canAskAgain ? 'denied' : 'blocked',
      position: null,
    });
    return null;
  }
  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: mayAsk,
    // Browsers otherwise hand back the first position for ever.
    maximumAge: 0,
  });
  const isApproximate =
    permission.ios?.accuracy === 'reduced' ||
    permission.android?.accuracy === 'coarse' ||
    coords.accuracy > APPROXIMATE_METRES;
  const position = { lat: coords.latitude, lon: coords.longitude };
  report({ status: isApproximate ? 'approximate' : 'precise', position });
  store.dispatch(locationRemembered(position));
  return position;
}

function giveUp() {
  if (!store.getState().location.position) report({ status: 'unavailable' });
  return null;
}

/** Resolves to the position, or null. A slow fix is said so, and still used. */
export async function locateDevice({ mayAsk = true } = {}) {
  if (mayAsk && !store.getState().location.position)
    report({ status: 'searching' });
  const timer = setTimeout(giveUp, PATIENCE_MS);
  return readPosition(mayAsk)
    .catch(giveUp)
    .finally(() => clearTimeout(timer));
}
