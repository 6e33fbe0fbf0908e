import { cellBox, cellsCovering } from '../../domain/cells.js';
import { boxAround } from '../../domain/distance.js';
import { splitHouseNumber } from '../../domain/search/streets.js';
import { parseQuery } from '../../domain/search/words.js';
import { cellKey } from '../places/index.js';
import { findAnywhere, findInCells } from './queries.js';
import { rankAddresses } from './ranking.js';
import { keyWords, termOf } from './terms.js';

const NEARBY_MILES = 12;
const MAX_NEARBY_CELLS = 1000;
const TYPO_STEM_LENGTH = 2;
const TRAILING_ZIP = /^(.*[a-z].*?)[ ,]+(\d{5})(?:-\d{4})?$/i;

function cellKeysAround(point) {
  const box = boxAround(point, NEARBY_MILES);
  // Only near a pole, where there are no addresses, is the box this wide.
  return cellsCovering(box)
    .slice(0, MAX_NEARBY_CELLS)
    .map(cell => {
      const [lon, lat] = cellBox(cell);
      return cellKey({ lat, lon });
    });
}

async function lookUp(db, text, near) {
  const { house, street } = splitHouseNumber(text);
  const query = { words: parseQuery(street), house, near };
  const keys = keyWords(street);
  if (query.words.length === 0 || keys.length === 0) return [];

  const kinds = house ? ['street'] : ['street', 'city', 'zip'];
  const cellKeys = near && cellKeysAround(near);
  const search = async prefixes => {
    const found = await Promise.all([
      ...(near ? [findInCells(db, cellKeys, near, prefixes[0])] : []),
      ...[...new Set(prefixes)].flatMap(prefix =>
        kinds.map(kind => findAnywhere(db, kind, prefix)),
      ),
    ]);
    return rankAddresses(found.flat(), query);
  };

  // The whole phrase finds one town's Main Street among thousands; the first
  // word finds the rest. Failing both, its first letters may find a typo.
  const addresses = await search([termOf(keys.slice(0, 1)), termOf(keys)]);
  return addresses.length > 0
    ? addresses
    : search([keys[0].slice(0, TYPO_STEM_LENGTH), keys[0].slice(0, 3)]);
}

/** Streets, house numbers, cities and ZIP codes, those `near` a point first. */
export async function geocode(db, text, near) {
  const [, address, zip] = TRAILING_ZIP.exec(text) ?? [];
  if (!zip) return lookUp(db, text, near);
  const [zipArea] = await findAnywhere(db, 'zip', zip);
  return lookUp(db, address, zipArea ?? near);
}
