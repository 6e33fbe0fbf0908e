export { readyCategoryIds } from './queries.js';
export { seedSamplePicks } from './sample.js';
