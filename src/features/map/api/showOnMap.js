import { navigationRef } from '../../../navigation/navigationRef';
import { store } from '../../../store';
import {
  destinationChosen,
  placeSelected,
} from '../../../store/slices/mapSlice';
import { CLOSE_ZOOM } from '../data/zooms';

function show(destination, place) {
  store.dispatch(placeSelected(place));
  store.dispatch(destinationChosen(destination));
  navigationRef.navigate('Home', { screen: 'Map' }, { pop: true });
}

export const showPointOnMap = ({ lat, lon, zoom = CLOSE_ZOOM }) =>
  show({ lat, lon, zoom }, null);

export const showPlaceOnMap = place =>
  show({ lat: place.lat, lon: place.lon, zoom: CLOSE_ZOOM }, place);
