import { boxContains, cellBox, cellId } from '../../../domain/cells';
import {
  areaCells,
  createPlaceIndex,
  quartersOf,
} from '../../../domain/search';
import { pause } from '../../api/pause';
import { cachedPlaces } from '../place';
import { fetchAreaCell, rememberedAreaCell } from './api/areaCell';

// Indexing pauses this often, so typing stays smooth on a slow phone.
const PLACES_PER_SLICE = 400;

/**
 * Fills an index with the places saved on the device, then with the coarse
 * cells around the map's cell: one at a time, to keep their order fixed.
 */
export function createAreaLoader({ mapCell, scope }) {
  const index = createPlaceIndex();
  const loadedCells = new Set();
  let savedPlaces = null;

  async function addPlaces(places, signal) {
    for (let start = 0; start < places.length; start += PLACES_PER_SLICE) {
      places.slice(start, start + PLACES_PER_SLICE).forEach(index.add);
      await pause();
      if (signal.aborted) return;
    }
  }

  function dropSavedPlacesIn(cell) {
    const box = cellBox(cell);
    savedPlaces.filter(place => boxContains(box, place)).forEach(index.remove);
  }

  /** Resolves to the error that cut it short, or null. A rerun fills the gaps. */
  async function load({ signal, onProgress }) {
    if (!savedPlaces) {
      const places = await cachedPlaces(scope);
      await addPlaces(places, signal);
      if (signal.aborted) return null;
      savedPlaces = places;
      onProgress();
    }

    const queue = areaCells(mapCell);
    let failure = null;
    while (queue.length > 0 && !signal.aborted) {
      const cell = queue.shift();
      if (loadedCells.has(cellId(cell))) continue;

      const places = failure
        ? rememberedAreaCell(cell)
        : await fetchAreaCell(cell).catch(error => {
            failure = error;
            return rememberedAreaCell(cell);
          });
      if (places === null) queue.unshift(...quartersOf(cell, mapCell));
      if (!places) continue;

      await addPlaces(places, signal);
      if (!failure && !signal.aborted) {
        // Saved records that the fresh cell did not replace have been removed.
        dropSavedPlacesIn(cell);
        loadedCells.add(cellId(cell));
      }
      if (places.length > 0) onProgress();
    }
    return failure;
  }

  return { search: index.search, load };
}
