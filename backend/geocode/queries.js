import { sql } from 'kysely';
import { insertRows, isOneOf, retire, visibleAt } from '../db/index.js';
import { addressRows } from './addressRows.js';
import { ALL_BANDS, lastTermStartingWith } from './terms.js';

const COLUMNS = {
  cell: 'integer',
  band: 'integer',
  kind: 'text',
  term: 'text',
  name: 'text',
  city: 'text',
  state: 'text',
  lat: 'double precision',
  lon: 'double precision',
  place_count: 'integer',
  houses: 'text',
  born: 'integer',
};

// Every look-up stops at a fixed number of rows, so the size of the country's
// data does not set its cost.
const ROW_LIMITS = { nearby: 100, street: 60, city: 200, zip: 40 };

/** Replaces the addresses of whole cells, `[{ key, places }]`. */
export async function indexAddresses(trx, generation, cells) {
  const keys = cells.map(cell => cell.key);
  await retire(trx, 'addresses', generation, isOneOf(trx, 'cell', keys));
  const names = Object.keys(COLUMNS);
  const rows = addressRows(cells, generation).map(row =>
    names.map(name => row[name]),
  );
  await insertRows(trx, 'addresses', COLUMNS, rows);
}

const startingWith = (db, prefix) =>
  db
    .selectFrom('addresses')
    .selectAll()
    .where('term', '>=', prefix)
    .where('term', '<=', lastTermStartingWith(prefix))
    .where(visibleAt());

export const findAnywhere = (db, kind, prefix) =>
  startingWith(db, prefix)
    .where(isOneOf(db, 'band', ALL_BANDS))
    .where('kind', '=', kind)
    .orderBy('band')
    .limit(ROW_LIMITS[kind])
    .execute();

export const findInCells = (db, cellKeys, { lat, lon }, prefix) =>
  startingWith(db, prefix)
    .where(isOneOf(db, 'cell', cellKeys))
    .orderBy(sql`abs(lat - ${lat}) + abs(lon - ${lon})`)
    .limit(ROW_LIMITS.nearby)
    .execute();
