export { isOffTheMap } from './entries.js';
export { cellKey, keyOf as keyOfCell } from './keys.js';
export {
  findPlace,
  findPlaces,
  hasPlaces,
  isIndependent,
  placesInBox,
  selectPlaces,
} from './queries.js';
export { reviewPlace } from './review.js';
export { revise } from './revise.js';
