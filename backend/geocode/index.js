export { addressRows } from './addressRows.js';
export { storeAddresses } from './queries.js';
