// The state outlines and the country outlines are each a few hundred metres
// out in places, in different directions, so a position is covered where both
// agree. The state outlines also stop short of piers and small islands.
import { createRequire } from 'node:module';
import whichPolygon from 'which-polygon';
import { stateFeatures } from './states.js';

const require = createRequire(import.meta.url);

const TILES_PER_DEGREE = 8;
const BORDER_MARGIN = 0.02;
const SHORE_REACHES = [0.002, 0.005, 0.01, 0.02, 0.05, 0.1, 0.2, 0.5];

let outlines;
const tileStates = new Map();
const homeDegrees = new Map();

// Loaded on first use, so commands that place nothing do not wait for it.
function loadOutlines() {
  const { iso1A2Code, iso1A2Codes } = require('@rapideditor/country-coder');
  return {
    states: whichPolygon({ features: stateFeatures() }),
    countryAt: (lon, lat) => iso1A2Code([lon, lat], { level: 'territory' }),
    countriesIn: iso1A2Codes,
  };
}

const square = (lon, lat, reach) => [
  lon - reach,
  lat - reach,
  lon + reach,
  lat + reach,
];

function isAllHome(lon, lat, reach) {
  if (isFarFromAbroad(lon, lat)) return true;
  const steps = [-reach, 0, reach];
  return steps.every(dx =>
    steps.every(dy => outlines.countryAt(lon + dx, lat + dy) === 'US'),
  );
}

/** No foreign land is in or beside this square degree, so the states alone decide. */
function isFarFromAbroad(lon, lat) {
  const [x, y] = [Math.floor(lon), Math.floor(lat)];
  const key = y * 360 + x;
  if (!homeDegrees.has(key)) {
    const box = square(x + 0.5, y + 0.5, 0.5 + BORDER_MARGIN);
    const codes = outlines.countriesIn(box).filter(code => code !== 'UN');
    homeDegrees.set(key, codes.join() === 'US');
  }
  return homeDegrees.get(key);
}

function nearestState(lon, lat) {
  for (const reach of SHORE_REACHES) {
    const [state] = outlines.states.bbox(square(lon, lat, reach));
    if (state) return state.code;
  }
  return null;
}

/** The state of a whole tile, or null where a border runs through or near it. */
function stateOfTile(lon, lat) {
  const x = Math.floor(lon * TILES_PER_DEGREE);
  const y = Math.floor(lat * TILES_PER_DEGREE);
  const key = y * 360 * TILES_PER_DEGREE + x;
  if (!tileStates.has(key)) {
    const middle = [(x + 0.5) / TILES_PER_DEGREE, (y + 0.5) / TILES_PER_DEGREE];
    const reach = 0.5 / TILES_PER_DEGREE + BORDER_MARGIN;
    const touched = outlines.states.bbox(square(...middle, reach));
    const codes = new Set(touched.map(state => state.code));
    const isSettled = codes.size === 1 && isAllHome(...middle, reach);
    tileStates.set(key, isSettled ? touched[0].code : null);
  }
  return tileStates.get(key);
}

/**
 * The postal code of the state at a position, or null outside the 50 states
 * and DC. `claimedState`, from the place's own address, counts only in the
 * strip along a foreign border where the two outlines disagree.
 */
export function stateAt({ lat, lon }, claimedState = null) {
  outlines ??= loadOutlines();
  const settled = stateOfTile(lon, lat);
  if (settled) return settled;

  const inside = outlines.states([lon, lat])?.code;
  if (inside && isFarFromAbroad(lon, lat)) return inside;
  const isUs = outlines.countryAt(lon, lat) === 'US';
  if (!inside && !isUs) return null;
  if (inside && isUs) return inside;
  const state = inside ?? nearestState(lon, lat);
  const isOffshore = isUs && isAllHome(lon, lat, BORDER_MARGIN);
  return isOffshore || state === claimedState ? state : null;
}
