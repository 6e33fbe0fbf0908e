export { BUSINESS_KEYS, categorize } from './categorize.js';
export { decideOwnership } from './decide.js';
export { ownDomain } from './domains.js';
export { OWNERSHIP_TAGS } from './findBrand.js';
export {
  isGenericWord,
  nameWords,
  singular,
  tradesOf,
  withKin,
} from './vocabulary.js';

// Loaded when called: these need the database and the features that import
// this one, and the importer's worker threads need neither.
const loadRefresh = () => import('./refresh.js');

export const refreshOwnership = async revision =>
  (await loadRefresh()).refreshOwnership(revision);

export const applyUpdatedFacts = async db =>
  (await loadRefresh()).applyUpdatedFacts(db);
