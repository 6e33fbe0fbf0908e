import { boxContains, splitAtAntimeridian } from '../cells.js';
import { milesBetween, RADIANS } from '../distance.js';
import { isFlagged } from '../statuses.js';
import { FIELDS } from './fields.js';

const MAX_RESULTS = 50;

// Points on the unit sphere: the straight line between two of them orders
// places exactly as the haversine does, with no trigonometry per keystroke.
export const createPositions = () => ({ x: [], y: [], z: [] });

export function addPosition({ x, y, z }, { lat, lon }) {
  const radius = Math.cos(lat * RADIANS);
  x.push(radius * Math.cos(lon * RADIANS));
  y.push(radius * Math.sin(lon * RADIANS));
  z.push(Math.sin(lat * RADIANS));
}

const byRank = (a, b) =>
  a.cost - b.cost || a.gap - b.gap || (a.place.id < b.place.id ? -1 : 1);

const keepBest = rows => rows.sort(byRank).slice(0, MAX_RESULTS);

/** The best matches, without sorting the many that cannot be among them. */
export function bestMatches(matches, { places, positions, origin, scope }) {
  const { slots, costs } = matches;
  const { x, y, z } = positions;
  const from = createPositions();
  addPosition(from, origin);
  const [fromX, fromY, fromZ] = [from.x[0], from.y[0], from.z[0]];
  const boxes = splitAtAntimeridian(scope);

  let best = [];
  let worstCost = Infinity;
  let worstGap = Infinity;
  for (let i = 0; i < slots.length; i++) {
    const slot = slots[i];
    const cost = costs[slot];
    if (cost > worstCost) continue;
    const dx = x[slot] - fromX;
    const dy = y[slot] - fromY;
    const dz = z[slot] - fromZ;
    const gap = dx * dx + dy * dy + dz * dz;
    if (cost === worstCost && gap > worstGap) continue;

    const place = places[slot];
    if (!place || !boxes.some(box => boxContains(box, place))) continue;
    if (best.push({ place, cost, gap }) === MAX_RESULTS * 2) {
      best = keepBest(best);
      ({ cost: worstCost, gap: worstGap } = best[MAX_RESULTS - 1]);
    }
  }
  return keepBest(best).map(({ place, cost }) => ({
    place,
    cost,
    miles: milesBetween(origin, place),
  }));
}

/** With the toggle off, chains and PE still show, after the rest. */
export function splitByOwnership(rows, showsFlagged) {
  const isSetApart = row =>
    !showsFlagged && isFlagged(row.place.ownershipStatus);
  return {
    main: rows.filter(row => !isSetApart(row)),
    flagged: rows.filter(isSetApart),
  };
}

/** Whether the query that gave these rows was just a kind of business. */
export const isKindOfBusiness = rows =>
  rows[0]?.cost === FIELDS.category.wholeCost;
