export { areaCells, quartersOf, searchScope } from './area.js';
export { createPlaceIndex } from './placeIndex.js';
export { isKindOfBusiness, splitByOwnership } from './ranking.js';
export { MAX_QUERY_LENGTH, parseQuery } from './words.js';
