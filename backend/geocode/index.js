export { indexAddresses } from './queries.js';
export { geocodeRoutes } from './routes.js';
