import { isKindOfBusiness, splitByOwnership } from '../../../domain/search';

const ROWS_ON_SCREEN = 2;

const section = (title, items) =>
  items.length > 0 ? [{ type: 'heading', key: title, title }, ...items] : [];

const placeItems = rows =>
  rows.map(row => ({ type: 'place', key: row.place.id, ...row }));

// Weaker matches can push a bought business off the screen, and whoever typed
// its name must still learn that it was bought.
function buriedBestMatch({ main, flagged }) {
  const isBuried =
    main.length > ROWS_ON_SCREEN && flagged[0]?.cost < main[0].cost;
  return isBuried ? [{ type: 'bestMatch', key: 'best', ...flagged[0] }] : [];
}

/** One flat list of headings, addresses and places, as FlashList wants it. */
export function resultItems({ rows, addresses, showsFlagged }) {
  const { main, flagged } = splitByOwnership(rows, showsFlagged);
  const addressItems = addresses.map(address => ({
    type: 'address',
    key: `${address.label} ${address.lat} ${address.lon}`,
    address,
  }));
  return [
    ...buriedBestMatch({ main, flagged }),
    // Whoever types "vet" wants vets, not Veterans Boulevard.
    ...section('Addresses', isKindOfBusiness(rows) ? [] : addressItems),
    ...section('Places', placeItems(main)),
    ...section('Chains & PE', placeItems(flagged)),
  ];
}
