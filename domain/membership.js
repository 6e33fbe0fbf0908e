export const TIERS_USD = [5, 10, 15];

/** Days of access after a renewal payment fails. */
export const GRACE_DAYS = 7;

/** Days for which only members see a new pick, unless a reviewer sets a date. */
export const HEAD_START_DAYS = 30;

export const MAX_PICK_NOTE_LENGTH = 280;

export const STAND_IN_STORE = 'stand_in';

/** The stores a member can be billed by, and where each lets them cancel. */
export const STORES = {
  app_store: {
    label: 'the App Store',
    manageUrl: 'https://apps.apple.com/account/subscriptions',
  },
  google_play: {
    label: 'Google Play',
    manageUrl: 'https://play.google.com/store/account/subscriptions',
  },
  [STAND_IN_STORE]: { label: 'the test store', manageUrl: null },
};

/** The subscription's id in both App Store Connect and the Play Console. */
export const productIdFor = tierUsd => `membership_yearly_${tierUsd}`;

export const tierOfProduct = productId =>
  TIERS_USD.find(tierUsd => productIdFor(tierUsd) === productId) ?? null;

export const standInReceipt = (tierUsd, serial) =>
  `${productIdFor(tierUsd)}:${serial}`;

export function tierOfStandInReceipt(receipt) {
  const [productId, serial] = receipt.split(':');
  return serial ? tierOfProduct(productId) : null;
}
