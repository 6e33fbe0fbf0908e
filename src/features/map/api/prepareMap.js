import { Dimensions } from 'react-native';
import { cellsCovering } from '../../../../domain/cells';
import { queryClient } from '../../../api/client';
import { store } from '../../../store';
import { locateDevice } from '../../location';
import { cellQuery } from '../../place';
import { boxOnScreen, NEIGHBOURHOOD_ZOOM } from '../data/zooms';

// The whole view's cells, in their usual order, so that none gives the centre away.
function loadViewOf(centre) {
  if (!centre) return;
  const box = boxOnScreen(centre, NEIGHBOURHOOD_ZOOM, Dimensions.get('window'));
  for (const cell of cellsCovering(box))
    queryClient.prefetchQuery(cellQuery(cell));
}

/** Called at launch: finds the device and loads its places while the map starts. */
export function prepareMap() {
  loadViewOf(store.getState().preferences.lastLocation);
  locateDevice().then(loadViewOf);
}
