export { cancelMembership, membershipOf } from './subscriptions.js';
