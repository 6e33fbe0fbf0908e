import { cellsCovering } from '../../domain/cells.js';
import { METRES_PER_MILE, boxAround } from '../../domain/distance.js';
import { foldText } from '../../domain/text.js';
import { ownDomain } from '../ownership/index.js';
import { keyOfCell } from '../places/index.js';
import { SAME_SPOT_METRES, describe, tellingWords } from './matching.js';
import { entryBatches, inBatches, lookUpPlaces } from './queries.js';

function cellKeysAround(row) {
  if (row.lat === null) return [];
  return cellsCovering(boxAround(row, SAME_SPOT_METRES / METRES_PER_MILE)).map(
    keyOfCell,
  );
}

// A ZIP code or a cell holds many places, so only those that share a telling
// word with a row there are loaded.
const LOOKUPS = [
  { column: 'osm_id', valuesOf: row => [row.osmId] },
  { column: 'phone', valuesOf: row => row.phones },
  { column: 'name_key', valuesOf: row => [foldText(row.name)] },
  {
    column: 'domain',
    valuesOf: row => [ownDomain(row.website)],
    isBroad: true,
  },
  { column: 'zip', valuesOf: row => [row.zip], isBroad: true },
  { column: 'cell', valuesOf: cellKeysAround, isBroad: true },
];

const nameSigns = name => [
  ...tellingWords(name),
  foldText(name).replaceAll(' ', ''),
];

async function candidateSerials(revision, rows) {
  const serials = new Set(
    rows.map(row => row.serial).filter(serial => serial !== null),
  );
  for (const { column, valuesOf, isBroad } of LOOKUPS) {
    const values = new Set();
    const wanted = new Set();
    for (const row of rows) {
      for (const value of valuesOf(row).filter(known => known !== null)) {
        values.add(value);
        if (isBroad)
          nameSigns(row.name).forEach(sign => wanted.add(`${value} ${sign}`));
      }
    }
    for (const batch of inBatches(values)) {
      for (const { serial, name_key: name, value } of await lookUpPlaces(
        revision,
        column,
        batch,
      )) {
        if (
          !isBroad ||
          nameSigns(name).some(sign => wanted.has(`${value} ${sign}`))
        )
          serials.add(serial);
      }
    }
  }
  return serials;
}

/** The live places that any of the rows might mean, described for matching. */
export async function findCandidates(revision, rows) {
  const places = [];
  for await (const entries of entryBatches(
    revision,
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
