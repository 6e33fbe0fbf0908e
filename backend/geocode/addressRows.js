import { splitHouseNumber } from '../../domain/search/streets.js';
import { keyWords, termOf } from './terms.js';

function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!key) continue;
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

function commonestCity(addresses) {
  const groups = [...groupBy(addresses, address => address.city)];
  return groups.sort((a, b) => b[1].length - a[1].length)[0]?.[0] ?? null;
}

/** A real address near the middle, since an average can lie off the street. */
function middleOf(addresses) {
  const ordered = addresses.toSorted((a, b) => a.lat + a.lon - b.lat - b.lon);
  return ordered[ordered.length >> 1];
}

function housesOf(addresses) {
  const houses = [...groupBy(addresses, address => address.house)];
  return JSON.stringify(
    houses.map(([house, [{ lat, lon }]]) => [house, lat, lon]),
  );
}

/** Turns cells into rows: one for each street, city and ZIP code in a cell. */
export function addressRows(cells, generation) {
  const knownTerms = new Map();
  const termFor = text => {
    if (!knownTerms.has(text)) knownTerms.set(text, termOf(keyWords(text)));
    return knownTerms.get(text);
  };

  return cells.flatMap(({ key, places }) => {
    const row = (kind, name, city, members) => {
      const { lat, lon, state } = middleOf(members);
      return {
        cell: key,
        kind,
        term: termOf([name, city, state].filter(Boolean).map(termFor)),
        name,
        city,
        state,
        lat,
        lon,
        place_count: members.length,
        houses: kind === 'street' ? housesOf(members) : null,
        born: generation,
      };
    };
    const addresses = places.map(({ street, city, state, zip, lat, lon }) => ({
      ...(street && splitHouseNumber(street)),
      city,
      state,
      zip: zip?.slice(0, 5),
      lat,
      lon,
    }));

    const rows = [];
    for (const [street, onStreet] of groupBy(addresses, a => a.street)) {
      // Many places name no city; they join their neighbours on the street.
      const usualCity = commonestCity(onStreet);
      const byCity = groupBy(onStreet, a => a.city ?? usualCity ?? street);
      for (const [city, members] of byCity) {
        rows.push(row('street', street, usualCity && city, members));
      }
    }
    for (const [city, members] of groupBy(addresses, a => a.city)) {
      rows.push(row('city', city, null, members));
    }
    for (const [zip, members] of groupBy(addresses, a => a.zip)) {
      rows.push(row('zip', zip, commonestCity(members), members));
    }
    return rows;
  });
}
