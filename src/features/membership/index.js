export { useMembership } from './hooks/useMembership';
export { MembershipScreen } from './screens/MembershipScreen';
export { PicksScreen } from './screens/PicksScreen';
export { isBilledByAppStore, membershipSummary } from './wording';
