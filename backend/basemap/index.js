export { removeBasemap, saveBasemap } from './queries.js';
