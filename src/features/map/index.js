export { prepareMap } from './api/prepareMap';
export { showPlaceOnMap, showPointOnMap } from './api/showOnMap';
export { PinPicker } from './components/PinPicker';
export { MapScreen } from './screens/MapScreen';
