// The compact form of place records. A body is an array of packs, so stored
// packs can be joined without being opened. A pack is an array of columns, each
// holding deltas, plain values, or values whose repeats are back-references.
import { fromMicro, toMicro } from './cells.js';

const SERIAL_DIGITS = 8;
const HOUSE_NUMBER = /^\d\S* /;
const NOT_IN_DOMAINS = /[^a-z0-9]/g;

function toDeltas(numbers) {
  return numbers.map((number, index) => number - (numbers[index - 1] ?? 0));
}

function fromDeltas(deltas) {
  let sum = 0;
  return deltas.map(delta => (sum += delta));
}

/** A value's first use is spelled out. Later uses are its number; null is 0. */
function toReferences(values, keyOf = value => value) {
  const numbers = new Map();
  return values.map(value => {
    if (value === null) return 0;
    const key = keyOf(value);
    const number = numbers.get(key);
    if (number) return number;
    numbers.set(key, numbers.size + 1);
    return value;
  });
}

function fromReferences(column) {
  const seen = [null];
  return column.map(item => {
    if (typeof item === 'number') return seen[item];
    seen.push(item);
    return item;
  });
}

const nameAsDomain = name => name.toLowerCase().replace(NOT_IN_DOMAINS, '');

/** Most sites spell the shop's name, so only the text around it is kept. */
function splitWebsite({ website, name }) {
  const spelled = website && nameAsDomain(name);
  const at = spelled ? website.indexOf(spelled) : -1;
  if (at < 0) return [website, null];
  return [website.slice(0, at), website.slice(at + spelled.length)];
}

function splitStreet({ street }) {
  const number = street && HOUSE_NUMBER.exec(street)?.[0];
  return number ? [number, street.slice(number.length)] : ['', street];
}

function splitOsmId({ osmId }) {
  if (osmId === null) return [null, 0];
  const at = osmId.indexOf('/') + 1;
  return [osmId.slice(0, at), Number(osmId.slice(at))];
}

/** With the place's own id cut from its links, most places share one value. */
function packSource({ sourceType, sourceName, url, retrievedAt }, osmId) {
  return osmId && url?.endsWith(osmId)
    ? [sourceType, sourceName, retrievedAt, url.slice(0, -osmId.length), 1]
    : [sourceType, sourceName, retrievedAt, url];
}

const packOwnership = place => [
  place.ownershipStatus,
  place.ownerName,
  place.ownerVia,
  place.ownerStake,
  place.ownershipChangedAt,
  place.ownershipChangedPrecision,
  place.ownershipScope,
  place.brandName,
  place.localBanner,
  place.sources.map(source => packSource(source, place.osmId)),
];

const listKey = list => (list.length ? JSON.stringify(list) : '');

function packColumns(places) {
  const osmIds = places.map(splitOsmId);
  const streets = places.map(splitStreet);
  const websites = places.map(splitWebsite);
  const field = (name, keyOf) =>
    toReferences(
      places.map(place => place[name]),
      keyOf,
    );
  const part = (pairs, index) => toReferences(pairs.map(pair => pair[index]));
  return [
    toDeltas(places.map(({ id }) => parseInt(id.slice(-SERIAL_DIGITS), 16))),
    toDeltas(places.map(({ lat }) => toMicro(lat))),
    toDeltas(places.map(({ lon }) => toMicro(lon))),
    osmIds.map(([, number]) => number),
    streets.map(([number]) => number),
    toReferences(places.map(({ id }) => id.slice(0, -SERIAL_DIGITS))),
    part(osmIds, 0),
    field('name'),
    part(websites, 0),
    part(websites, 1),
    field('categoryId'),
    part(streets, 1),
    field('city'),
    field('state'),
    field('zip'),
    field('phone'),
    field('otherPhones', listKey),
    field('openingHours'),
    field('keywords', listKey),
    toReferences(places.map(packOwnership), JSON.stringify),
    field('updatedAt'),
  ];
}

function unpackColumns(pack) {
  const [serials, lats, lons] = pack.slice(0, 3).map(fromDeltas);
  const [osmNumbers, houseNumbers] = pack.slice(3, 5);
  const [
    idPrefixes,
    osmTypes,
    names,
    websiteHeads,
    websiteTails,
    categoryIds,
    streetNames,
    cities,
    states,
    zips,
    phones,
    otherPhones,
    openingHours,
    keywords,
    ownerships,
    updatedAts,
  ] = pack.slice(5).map(fromReferences);

  // Indexing, not destructuring: phones have no JIT to remove the iterators.
  return serials.map((serial, row) => {
    const osmId = osmTypes[row] && osmTypes[row] + osmNumbers[row];
    const ownership = ownerships[row];
    return {
      id: idPrefixes[row] + serial.toString(16).padStart(SERIAL_DIGITS, '0'),
      osmId,
      name: names[row],
      categoryId: categoryIds[row],
      lat: fromMicro(lats[row]),
      lon: fromMicro(lons[row]),
      street: houseNumbers[row]
        ? houseNumbers[row] + streetNames[row]
        : streetNames[row],
      city: cities[row],
      state: states[row],
      zip: zips[row],
      phone: phones[row],
      otherPhones: otherPhones[row],
      website:
        websiteTails[row] === null
          ? websiteHeads[row]
          : websiteHeads[row] + nameAsDomain(names[row]) + websiteTails[row],
      openingHours: openingHours[row],
      keywords: keywords[row],
      ownershipStatus: ownership[0],
      ownerName: ownership[1],
      ownerVia: ownership[2],
      ownerStake: ownership[3],
      ownershipChangedAt: ownership[4],
      ownershipChangedPrecision: ownership[5],
      ownershipScope: ownership[6],
      brandName: ownership[7],
      localBanner: ownership[8],
      sources: ownership[9].map(source => ({
        sourceType: source[0],
        sourceName: source[1],
        url: source[4] ? source[3] + osmId : source[3],
        retrievedAt: source[2],
      })),
      updatedAt: updatedAts[row],
    };
  });
}

export const packPlaces = places =>
  places.length ? [packColumns(places)] : [];

/** Records share their repeated lists, so treat them as read-only. */
export const unpackPlaces = body => body.flatMap(unpackColumns);
