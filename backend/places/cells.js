// Everything that is derived from the places of a cell, and written with them:
// its two response bodies, its addresses, and the tallies above it.
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import {
  bytesType,
  insertRows,
  isOneOf,
  retire,
  visibleAt,
} from '../db/index.js';
import { indexAddresses } from '../geocode/index.js';
import { packedJson, plainJson } from './formats.js';
import {
  parentKey,
  storeTallies,
  TALLY_LEVELS,
  tallyCells,
  tallyChildren,
} from './tallies.js';

const gzip = promisify(zlib.gzip);

const CELLS_PER_BATCH = 256;
const WORTH_A_THREAD_BYTES = 16_000;

async function readCells(db, generation, keys) {
  const rows = await db
    .selectFrom('places')
    .select(['serial', 'cell', 'record'])
    .where(isOneOf(db, 'cell', keys))
    .where('removed', '=', 0)
    .where(visibleAt(generation))
    .execute();
  const texts = new Map(keys.map(key => [key, []]));
  for (const row of rows.sort((a, b) => a.serial - b.serial)) {
    texts.get(row.cell).push(row.record);
  }
  return [...texts].map(([key, records]) => {
    const json = plainJson(records);
    return { key, json, places: JSON.parse(json).places };
  });
}

const compress = (json, level) =>
  json.length < WORTH_A_THREAD_BYTES
    ? zlib.gzipSync(json, { level, chunkSize: 2048 })
    : gzip(json, { level, chunkSize: Math.ceil(json.length / 2) });

async function cellRow({ key, json, places }, generation) {
  // Phones fetch and keep the packed body, so it gets the best compression.
  const bodies = await Promise.all([
    compress(packedJson(places), 9),
    compress(json, 2),
  ]);
  return [key, places.length, ...bodies, generation];
}

async function rebuildBatch({ db, generation, write }, keys) {
  const cells = await readCells(db, generation, keys);
  const filled = cells.filter(cell => cell.places.length);
  const [rows, tallies] = await Promise.all([
    Promise.all(filled.map(cell => cellRow(cell, generation))),
    tallyCells(db, generation, cells),
  ]);
  const columns = {
    key: 'integer',
    place_count: 'integer',
    packed: bytesType(db),
    plain: bytesType(db),
    born: 'integer',
  };
  await write(async trx => {
    await retire(trx, 'cells', generation, isOneOf(trx, 'key', keys));
    await insertRows(trx, 'cells', columns, rows);
    await storeTallies(trx, generation, TALLY_LEVELS[0], tallies);
    await indexAddresses(trx, generation, cells);
  });
}

/** Batches of keys in which siblings mostly stay together. */
function* siblingBatches(keys) {
  const sorted = [...keys].sort((a, b) => parentKey(a) - parentKey(b) || a - b);
  for (let start = 0; start < sorted.length; start += CELLS_PER_BATCH) {
    yield sorted.slice(start, start + CELLS_PER_BATCH);
  }
}

const parentsOf = keys => new Set([...keys].map(parentKey));

/**
 * Brings changed cells up to date, for an import or for one edit. `target`
 * reads from `db` at `generation`, and makes its changes through `write`.
 */
export async function rebuildCells(target, keys) {
  const { db, generation, write } = target;
  for (const batch of siblingBatches(keys)) await rebuildBatch(target, batch);

  let children = parentsOf(keys);
  for (const level of TALLY_LEVELS.slice(1)) {
    for (const batch of siblingBatches(children)) {
      const tallies = await tallyChildren(db, generation, level, batch);
      await write(trx => storeTallies(trx, generation, level, tallies));
    }
    children = parentsOf(children);
  }
}

/** The same inside a transaction that is already open. */
export const rebuildCellsNow = (trx, generation, keys) =>
  rebuildCells({ db: trx, generation, write: work => work(trx) }, keys);
