// The base map is cut into cells when it is saved, at three levels of detail,
// so that a request only joins stored text.
import {
  cellBox,
  cellId,
  cellsCovering,
  cellSize,
  MAX_CELL_LEVEL,
} from '../../domain/cells.js';
import { clippedFeatureJson, geometryBox } from './clip.js';

const BIG_AREA_DEGREES = 0.004;

const span = ([west, south, east, north]) =>
  Math.max(east - west, north - south);

const STREET_DETAIL = { level: 0, decimals: 6, shows: () => true };

const CITY_DETAIL = {
  level: 3,
  decimals: 4,
  shows({ kind, rank }, box) {
    if (kind === 'street' || kind === 'waterway') return rank <= 2;
    return kind === 'city_label' || span(box) >= BIG_AREA_DEGREES;
  },
};

export const COUNTRY_DETAIL = {
  level: MAX_CELL_LEVEL,
  decimals: 3,
  shows: ({ kind, rank = 1 }) => kind === 'city_label' && rank === 1,
};

/** The finest detail at which a box is at most two stored cells wide. */
export const detailFor = box =>
  [STREET_DETAIL, CITY_DETAIL].find(
    ({ level }) => span(box) < cellSize(level) * 2.01,
  ) ?? COUNTRY_DETAIL;

/** A map from each cell's id to the JSON of its features. */
export function cutIntoTiles(features) {
  const tiles = new Map();
  for (const feature of features) {
    const box = geometryBox(feature.geometry);
    for (const { level, decimals, shows } of [
      STREET_DETAIL,
      CITY_DETAIL,
      COUNTRY_DETAIL,
    ]) {
      if (!shows(feature.properties, box)) continue;
      for (const cell of cellsCovering(box, level)) {
        const json = clippedFeatureJson(feature, cellBox(cell), decimals);
        if (!json) continue;
        const id = cellId(cell);
        if (!tiles.has(id)) tiles.set(id, []);
        tiles.get(id).push(json);
      }
    }
  }
  return tiles;
}
