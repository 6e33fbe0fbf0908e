import { cellBox, cellsCovering, wrapLongitude } from '../cells.js';
import { boxAround, milesBetween } from '../distance.js';

const SEARCH_MILES = 25;

const AREA_CELL_LEVEL = 3;

/** The viewport, expanded to reach 25 miles from its centre. */
export function searchScope({ centre, box: [west, south, rawEast, north] }) {
  // Near 180°, count every longitude eastwards from the view's west edge.
  const east = rawEast < west ? rawEast + 360 : rawEast;
  const middle = (west + east) / 2;
  const lon = middle + wrapLongitude(centre.lon - middle);
  const around = boxAround({ lat: centre.lat, lon }, SEARCH_MILES);
  return [
    Math.min(west, around[0]),
    Math.min(south, around[1]),
    Math.max(east, around[2]),
    Math.max(north, around[3]),
  ];
}

const clamp = (value, low, high) => Math.max(low, Math.min(high, value));

/** Orders cells by their distance from the map's cell, never from the user. */
function nearestFirst(cells, mapCell) {
  const [lon, lat] = cellBox(mapCell);
  const milesTo = cell => {
    const [west, south, east, north] = cellBox(cell);
    return milesBetween(
      { lat, lon },
      { lat: clamp(lat, south, north), lon: clamp(lon, west, east) },
    );
  };
  const holdsMapCell = ({ level, x, y }) =>
    x === mapCell.x >> level && y === mapCell.y >> level;
  return cells.sort(
    (a, b) =>
      holdsMapCell(b) - holdsMapCell(a) ||
      milesTo(a) - milesTo(b) ||
      a.x - b.x ||
      a.y - b.y,
  );
}

/** Coarse cells that reach 25 miles from every point of the map's cell. */
export function areaCells(mapCell) {
  const [west, south, east, north] = cellBox(mapCell);
  const poleward = north > 0 ? north : south;
  const reach = [
    boxAround({ lat: poleward, lon: west }, SEARCH_MILES)[0],
    boxAround({ lat: south, lon: west }, SEARCH_MILES)[1],
    boxAround({ lat: poleward, lon: east }, SEARCH_MILES)[2],
    boxAround({ lat: north, lon: east }, SEARCH_MILES)[3],
  ];
  return nearestFirst(cellsCovering(reach, AREA_CELL_LEVEL), mapCell);
}

/** The four parts of a cell that holds too many places for one answer. */
export const quartersOf = ({ level, x, y }, mapCell) =>
  nearestFirst(
    [0, 1, 2, 3].map(part => ({
      level: level - 1,
      x: x * 2 + (part >> 1),
      y: y * 2 + (part & 1),
    })),
    mapCell,
  );
