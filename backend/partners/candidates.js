import { cellsCovering } from '../../domain/cells.js';
import { METRES_PER_MILE, boxAround } from '../../domain/distance.js';
import { foldText } from '../../domain/text.js';
import { ownDomain } from '../ownership/index.js';
import { keyOfCell } from '../places/index.js';
import {
  SAME_SPOT_METRES,
  addressSigns,
  describe,
  tellingWords,
} from './matching.js';
import { lookUpPlaces } from './queries.js';

function cellKeysAround(row) {
  if (row.lat === null) return [];
  return cellsCovering(boxAround(row, SAME_SPOT_METRES / METRES_PER_MILE)).map(
    keyOfCell,
  );
}

const nameSigns = name => [
  ...tellingWords(name),
  foldText(name).replaceAll(' ', ''),
];

// A ZIP code, cell or domain can hold many places, and a chain's name thousands.
// Of those, only the ones that share a further sign with a row are loaded.
const BY_NAME = {
  column: 'name_key',
  ofRow: row => nameSigns(row.name),
  ofStored: nameSigns,
};
const BY_ADDRESS = {
  column: 'record',
  ofRow: addressSigns,
  ofStored: record => addressSigns(JSON.parse(record)),
};

const LOOKUPS = [
  { column: 'osm_id', valuesOf: row => [row.osmId] },
  { column: 'phone', valuesOf: row => row.phones },
  {
    column: 'name_key',
    valuesOf: row => [foldText(row.name)],
    sieve: BY_ADDRESS,
  },
  {
    column: 'domain',
    valuesOf: row => [ownDomain(row.website)],
    sieve: BY_NAME,
  },
  { column: 'zip', valuesOf: row => [row.zip], sieve: BY_NAME },
  { column: 'cell', valuesOf: cellKeysAround, sieve: BY_NAME },
];

/** A Map from each value that the rows give to the signs of those rows. */
function signsByValue(rows, { valuesOf, sieve }) {
  const signs = new Map();
  for (const row of rows) {
    for (const value of valuesOf(row).filter(known => known !== null)) {
      if (!signs.has(value)) signs.set(value, new Set());
      for (const sign of sieve?.ofRow(row) ?? []) signs.get(value).add(sign);
    }
  }
  return signs;
}

async function candidateSerials(revision, rows) {
  const serials = new Set(
    rows.map(row => row.serial).filter(serial => serial !== null),
  );
  for (const lookup of LOOKUPS) {
    const { column, sieve } = lookup;
    const signs = signsByValue(rows, lookup);
    const passes = ({ value, detail }) =>
      !sieve || sieve.ofStored(detail).some(sign => signs.get(value).has(sign));
    const lists = lookUpPlaces(revision, column, signs.keys(), sieve?.column);
    for await (const found of lists) {
      for (const { serial } of found.filter(passes)) serials.add(serial);
    }
  }
  return serials;
}

/** The live places that any of the rows might mean, described for matching. */
export async function findCandidates(revision, rows) {
  const places = [];
  for await (const entries of revision.entriesOf(
    await candidateSerials(revision, rows),
  )) {
    for (const { serial, record } of entries.filter(
      entry => !(entry.review?.closed ?? entry.removed),
    )) {
      places.push({
        ...describe({
          ...record,
          phones: [record.phone, ...record.otherPhones].filter(Boolean),
        }),
        serial,
        categoryId: record.categoryId,
        label: [record.name, record.street, record.osmId]
          .filter(Boolean)
          .join(', '),
      });
    }
  }
  return places;
}
