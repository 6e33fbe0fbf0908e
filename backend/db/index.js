export {
  bulkTransaction,
  bytesType,
  engineOf,
  insertRows,
  isOneOf,
  writeTransaction,
} from './engine.js';
export { connect, openDatabase, usingDatabase } from './open.js';
export { isDatabaseOutage } from './outage.js';
export {
  addVersionColumns,
  deleteRetiredRows,
  discardStagedRows,
  retire,
  visibleAt,
} from './versions.js';
