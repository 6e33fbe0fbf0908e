// Response bodies for lists of places, made with as little parsing as possible.
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { cellBox } from '../../domain/cells.js';
import { packPlaces } from '../../domain/packed.js';
import { UserError } from '../errors.js';
import { clustersInBox, sizeOfCluster } from './clusters.js';
import { cornerCells } from './keys.js';
import { recordTextsInBox, storedCells } from './queries.js';

const gunzip = promisify(zlib.gunzip);

const MAX_PLACES = 25_000;

function refuseIfTooMany(count) {
  if (count <= MAX_PLACES) return;
  throw new UserError(
    `That box holds over ${MAX_PLACES.toLocaleString('en-US')} places. Ask for a smaller one, or use /clusters.`,
    { status: 413, code: 'too_many_places' },
  );
}

const sum = numbers => numbers.reduce((total, number) => total + number, 0);

export const listJson = (recordTexts, format) =>
  format === 'packed'
    ? JSON.stringify(packPlaces(recordTexts.map(text => JSON.parse(text))))
    : `{"places":[${recordTexts.join(',')}]}`;

async function joinStoredCells(db, corners) {
  const cells = await storedCells(db, corners);
  refuseIfTooMany(sum(cells.map(cell => cell.place_count)));
  if (cells.length === 1) return { gzipped: cells[0].body };
  const bodies = await Promise.all(cells.map(cell => gunzip(cell.body)));
  const packs = bodies.map(body => body.toString().slice(1, -1));
  return { json: `[${packs.join(',')}]` };
}

function isWholeCells(box, [first, last]) {
  const [west, south] = cellBox(first);
  const [, , east, north] = cellBox(last);
  return [west, south, east, north].every((edge, side) => edge === box[side]);
}

/** The places of a box, as `{ json }` or, straight from storage, `{ gzipped }`. */
export async function boxBody(db, box, { category, format }) {
  const corners = cornerCells(box);
  const [first, last] = corners;
  if (first.x !== last.x || first.y !== last.y) {
    // Counting is instant, so a huge box is refused before anything is read.
    const clusters = await clustersInBox(db, box, category);
    refuseIfTooMany(sum(clusters.map(sizeOfCluster)));
  }
  if (format === 'packed' && !category && isWholeCells(box, corners)) {
    return joinStoredCells(db, corners);
  }
  const texts = await recordTextsInBox(db, box, {
    category,
    limit: MAX_PLACES + 1,
  });
  refuseIfTooMany(texts.length);
  return { json: listJson(texts, format) };
}
