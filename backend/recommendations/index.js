export { readyCategoryIds } from './queries.js';
export { recommendationsRoutes } from './routes.js';
export { seedSamplePicks } from './sample.js';
