export { addressRows, hasSameAddress } from './addressRows.js';
export { storeAddresses } from './queries.js';
