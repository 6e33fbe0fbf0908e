import {
  boxContains,
  cellId,
  splitAtAntimeridian,
} from '../../../../domain/cells';
import { unpackPlaces } from '../../../../domain/packed';
import { api, queryClient } from '../../../api/client';
import { pause } from '../../../api/pause';
import { store } from '../../../store';
import { placesRefreshed } from '../../../store/slices/watchedSlice';
import { readAnswer, savedUrls } from './deviceCache';
import { savedAnswerQuery } from './savedAnswerQuery';

const CELL_URL = /^\/places\?bbox=([^&]+)/;
const PLACES_PER_PAUSE = 1000;

const cellUrl = cell => `/places?bbox=${cellId(cell)}&format=packed`;

function noticeChanges(places) {
  const { saved, recent } = store.getState().watched;
  const watchedIds = new Set([...saved, ...recent].map(({ id }) => id));
  const watched = places.filter(({ id }) => watchedIds.has(id));
  if (watched.length > 0) store.dispatch(placesRefreshed(watched));
}

export const cellQuery = cell =>
  savedAnswerQuery(cellUrl(cell), unpackPlaces, noticeChanges);

export const nearestQuery = (cell, categoryId) =>
  savedAnswerQuery(
    `/places/nearest?bbox=${cellId(cell)}&category=${categoryId}&format=packed`,
    unpackPlaces,
  );

/** A large cell comes as one pack for each small one. Typing goes on between them. */
async function unpackWithPauses(body) {
  const parts = [];
  let sincePause = Infinity;
  for (const pack of body) {
    if (sincePause >= PLACES_PER_PAUSE) {
      await pause();
      sincePause = 0;
    }
    const places = unpackPlaces([pack]);
    parts.push(places);
    sincePause += places.length;
  }
  return [].concat(...parts);
}

/** A cell of any size, straight from the server and not kept on the device. */
export async function fetchPackedCell(cell) {
  const places = await unpackWithPauses((await api.get(cellUrl(cell))).data);
  noticeChanges(places);
  return places;
}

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
