// The server knows only the user's cell, so it sends every place that is among
// the nearest 50 to some point of it. If the 50th nearest to a patch's centre
// is d away, and no point of the patch is over r from that centre, then all of
// them lie within d + 2r of it. Smaller patches make that bound tighter.
import { boxCentre, cellBox, splitAtAntimeridian } from '../../domain/cells.js';
import { boxAround, EARTH_RADIUS_MILES } from '../../domain/distance.js';
import { isOneOf } from '../db/index.js';
import { inCellsOf, isIndependent, livePlaces } from './queries.js';

const TOP_LIST_LENGTH = 50;
const SPLITS = 4;
const FIRST_REACH_MILES = 4;
const HALF_THE_WORLD_MILES = Math.PI * EARTH_RADIUS_MILES;
const RADIANS = Math.PI / 180;
const ROUNDING = 1e-12;

// Chords through the globe rank places as the haversine does, at less cost.
function onGlobe(lat, lon) {
  const ring = Math.cos(lat * RADIANS);
  return {
    x: ring * Math.cos(lon * RADIANS),
    y: ring * Math.sin(lon * RADIANS),
    z: Math.sin(lat * RADIANS),
  };
}

const chord = (a, b) =>
  Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2 + (a.z - b.z) ** 2);

const chordToMiles = length =>
  2 * EARTH_RADIUS_MILES * Math.asin(Math.min(1, length / 2));

/** The candidates that may rank for some point of the patch, and how far they may be. */
function narrow(candidates, patch) {
  if (candidates.length < TOP_LIST_LENGTH) {
    return { kept: candidates, reach: Infinity };
  }
  const [west, south, , north] = patch;
  const { lat, lon } = boxCentre(patch);
  const centre = onGlobe(lat, lon);
  const radius = Math.max(
    chord(centre, onGlobe(south, west)),
    chord(centre, onGlobe(north, west)),
  );
  const distances = new Float64Array(candidates.length);
  candidates.forEach(
    ({ point }, index) => (distances[index] = chord(centre, point)),
  );
  const reach =
    distances.toSorted()[TOP_LIST_LENGTH - 1] + 2 * radius + ROUNDING;
  return {
    kept: candidates.filter((_, index) => distances[index] <= reach),
    reach,
  };
}

function markNeeded(candidates, patch, splitsLeft) {
  if (candidates.every(candidate => candidate.isNeeded)) return;
  const { kept } = narrow(candidates, patch);
  if (!splitsLeft || kept.length <= TOP_LIST_LENGTH) {
    for (const candidate of kept) candidate.isNeeded = true;
    return;
  }
  const [west, south, east, north] = patch;
  const { lat, lon } = boxCentre(patch);
  markNeeded(kept, [west, south, lon, lat], splitsLeft - 1);
  markNeeded(kept, [lon, south, east, lat], splitsLeft - 1);
  markNeeded(kept, [west, lat, lon, north], splitsLeft - 1);
  markNeeded(kept, [lon, lat, east, north], splitsLeft - 1);
}

async function candidatesWithin(db, centre, miles, category) {
  // The margin covers the box's open edges and its rounding to microdegrees.
  const boxes = splitAtAntimeridian(boxAround(centre, miles + 0.01));
  const rows = await livePlaces(db)
    .select(['serial', 'lat', 'lon'])
    .where(isIndependent)
    .where(eb => eb.or(boxes.map(box => inCellsOf(box, category))))
    .execute();
  return rows.map(({ serial, lat, lon }) => ({
    serial,
    point: onGlobe(lat, lon),
    isNeeded: false,
  }));
}

/** Widens the search until it has covered everything that could rank. */
async function gatherCandidates(db, box, category) {
  for (let miles = FIRST_REACH_MILES; ;) {
    const found = await candidatesWithin(db, boxCentre(box), miles, category);
    const { kept, reach } = narrow(found, box);
    const neededMiles = chordToMiles(reach);
    if (neededMiles <= miles || miles >= HALF_THE_WORLD_MILES) return kept;
    miles = Math.min(neededMiles, miles * 3);
  }
}

/** JSON texts of independents that include the nearest 50 to every point of a cell. */
export async function nearestRecordTexts(db, cell, category) {
  const box = cellBox(cell);
  const candidates = await gatherCandidates(db, box, category);
  markNeeded(candidates, box, SPLITS);
  const serials = candidates.filter(one => one.isNeeded).map(one => one.serial);
  const rows = await livePlaces(db)
    .select('record')
    .where(isOneOf(db, 'serial', serials))
    .orderBy('serial')
    .execute();
  return rows.map(row => row.record);
}
