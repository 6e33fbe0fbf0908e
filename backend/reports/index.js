export { requireState } from './position.js';
export { findReport, recordDecision, reportsByStatus } from './queries.js';
