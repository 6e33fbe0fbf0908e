export { locateDevice } from './api/locateDevice';
export { LocationPrompt } from './components/LocationPrompt';
export { US_CENTRE, useMapView, useOrigin } from './hooks/useOrigin';
