export {
  bytesType,
  engineOf,
  insertRows,
  isOneOf,
  writeTransaction,
} from './engine.js';
export { openDatabase, usingDatabase } from './open.js';
export { isDatabaseOutage } from './outage.js';
export {
  addVersionColumns,
  bulkTransaction,
  deleteRetiredRows,
  discardStagedRows,
  retire,
  visibleAt,
} from './versions.js';
