import { boxContains, splitAtAntimeridian } from '../../../../domain/cells';
import { unpackPlaces } from '../../../../domain/packed';
import { queryClient } from '../../../api/client';
import { readAnswer, savedUrls } from './deviceCache';

const CELL_URL = /^\/places\?bbox=([^&]+)/;

const overlaps = (a, b) =>
  a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];

async function readCell(url) {
  const inMemory = queryClient.getQueryData(['saved', url]);
  if (inMemory) return inMemory;
  const text = await readAnswer(url);
  return text ? unpackPlaces(JSON.parse(text)) : [];
}

/** The places in a box that the map has loaded, now or on an earlier day. */
export async function cachedPlaces(box) {
  const parts = splitAtAntimeridian(box);
  const inMemory = queryClient
    .getQueriesData({ queryKey: ['saved'] })
    .map(([[, url]]) => url);
  const places = new Map();
  for (const url of new Set([...(await savedUrls()), ...inMemory])) {
    const edges = CELL_URL.exec(url)?.[1].split(',').map(Number);
    if (!edges || !parts.some(part => overlaps(part, edges))) continue;
    for (const place of await readCell(url)) {
      if (parts.some(part => boxContains(part, place)))
        places.set(place.id, place);
    }
  }
  return [...places.values()];
}
