export { basemapRoutes } from './routes.js';
export { removeBasemap, saveBasemap } from './queries.js';
