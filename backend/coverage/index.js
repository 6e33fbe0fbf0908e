export { stateAt } from './stateAt.js';
export { STATE_CODES, stateFeatures } from './states.js';
