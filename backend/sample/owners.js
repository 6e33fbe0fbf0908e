// A made-up partner's list: who owns some of the sample town's shops.
import { seededRandom } from './random.js';

export const PARTNER_NAME = 'Sample partner list (made up)';
export const VET_BUYER = 'Example Capital Partners';
export const VET_SALE_YEAR = '2021';

const FUNDS = [
  VET_BUYER,
  'Placeholder Equity Group',
  'Imaginary Ridge Holdings',
];
const CHAINS = [
  'Madeup Brands',
  'Anytown Retail Company',
  'Fictional Stores, Inc.',
];
const SALE_DATES = ['2016', '2019', '2022-03', '2023-09-14', '2024', '2025-06'];

function ownershipOf(random) {
  const draw = random.next();
  if (draw < 0.05)
    return ['private_equity', random.pick(FUNDS), random.pick(SALE_DATES)];
  if (draw < 0.08)
    return ['chain', random.pick(CHAINS), random.pick(SALE_DATES)];
  if (draw < 0.14) return ['chain', random.pick(CHAINS), ''];
  if (draw < 0.3) return ['independent', '', ''];
  return null;
}

/** CSV text. The first shop is the vet that was bought. */
export function partnerList([boughtVet, ...shops]) {
  const random = seededRandom(1918);
  const claims = [
    [boughtVet, ['private_equity', VET_BUYER, VET_SALE_YEAR]],
    ...shops.map(shop => [shop, ownershipOf(random)]),
  ];
  const rows = claims
    .filter(([, claim]) => claim)
    .map(([{ name, street, lat, lon }, claim]) =>
      [name, street, lat, lon, ...claim].map(cell => `"${cell}"`).join(','),
    );
  return ['name,street,lat,lon,status,owner,since', ...rows].join('\n');
}
