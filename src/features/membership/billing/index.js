// The app buys through three calls, which a store's billing library can fill:
//
//   status()        resolves to { available }
//   purchase(tier)  resolves to { store, receipt }, or rejects with BillingError
//   restore()       resolves to the store's { store, receipt }, or to null
//
// None of them grants anything: the server confirms each receipt.
import { standInBilling } from './standIn';
import { unavailableBilling } from './unavailable';

export { BillingError } from './BillingError';
export { UNAVAILABLE_MESSAGE } from './unavailable';

export const chooseBilling = ({ standIns, approves }) =>
  standIns ? standInBilling({ approves }) : unavailableBilling;
