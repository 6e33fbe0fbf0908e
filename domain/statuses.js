export const OWNERSHIP_STATUSES = [
  'independent',
  'independent_unverified',
  'chain',
  'private_equity',
];

export const isFlagged = status =>
  status === 'chain' || status === 'private_equity';
