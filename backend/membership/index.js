export { membershipRoutes } from './routes.js';
export { cancelMembership, membershipOf } from './subscriptions.js';
