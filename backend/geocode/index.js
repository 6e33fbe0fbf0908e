export { indexAddresses } from './queries.js';
