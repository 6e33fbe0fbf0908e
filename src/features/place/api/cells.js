import { cellId } from '../../../../domain/cells';
import { unpackPlaces } from '../../../../domain/packed';
import { api } from '../../../api/client';
import { pause } from '../../../api/pause';
import { store } from '../../../store';
import { placesRefreshed } from '../../../store/slices/watchedSlice';
import { savedAnswerQuery } from './savedAnswerQuery';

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
