export { issuePassword, makeReviewer } from './accounts.js';
export { optionalUser, requireReviewer, requireUser } from './guards.js';
