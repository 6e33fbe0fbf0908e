import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  bulkTransaction,
  deleteRetiredRows,
  discardStagedRows,
  engineOf,
  isOneOf,
  retire,
  visibleAt,
  writeTransaction,
} from '../db/index.js';
import { UserError } from '../errors.js';
import { rebuildCells, rebuildCellsNow } from './cells.js';
import {
  composePlace,
  insertPlaces,
  readEntries,
  readReviews,
} from './entries.js';
import { createLookupIndexes } from './lookupIndexes.js';
import { readState, takeSerials, updateState } from './state.js';

const BATCH_SIZE = 5000;

/** Supersedes places at a generation. Gives the cells they left and entered. */
async function replacePlaces(trx, generation, rows) {
  const isSaved = isOneOf(
    trx,
    'serial',
    rows.map(row => row.serial),
  );
  const earlier = await trx
    .selectFrom('places')
    .select('cell')
    .where(isSaved)
    .where(visibleAt(generation))
    .execute();
  if (earlier.length) await retire(trx, 'places', generation, isSaved);
  await insertPlaces(trx, generation, rows);
  return [...earlier, ...rows].map(row => row.cell);
}

class Revision {
  #stamp;
  #indexing;
  #changedCells = new Set();
  #savedCount = 0;
  #nextStatisticsAt = BATCH_SIZE;

  constructor(db, state) {
    this.db = db;
    this.generation = state.generation + 1;
    this.#stamp = {
      idPrefix: state.id_prefix,
      updatedAt: new Date().toISOString(),
    };
  }

  write = work => bulkTransaction(this.db, work);

  newSerials = count => this.write(trx => takeSerials(trx, count));

  entries = async (narrow = query => query) => {
    await this.#ensureLookupIndexes();
    return readEntries(this.db, this.generation, narrow);
  };

  async #ensureLookupIndexes() {
    if (this.generation === 1)
      await (this.#indexing ??= createLookupIndexes(this));
  }

  async *scan() {
    for (let last = 0; ;) {
      const batch = await this.entries(query =>
        query.where('serial', '>', last).orderBy('serial').limit(BATCH_SIZE),
      );
      if (!batch.length) return;
      last = batch.at(-1).serial;
      yield batch;
      await nextTurn();
    }
  }

  async #compose(db, entries) {
    const reviews = await readReviews(
      db,
      entries.map(entry => entry.serial),
    );
    return entries.map(
      entry => composePlace(entry, reviews.get(entry.serial), this.#stamp).row,
    );
  }

  save = async entries => {
    for (let start = 0; start < entries.length; start += BATCH_SIZE) {
      const rows = await this.#compose(
        this.db,
        entries.slice(start, start + BATCH_SIZE),
      );
      const cells = await this.write(trx =>
        replacePlaces(trx, this.generation, rows),
      );
      for (const cell of cells) this.#changedCells.add(cell);
    }
    await this.#keepPlannerInformed(entries.length);
  };

  /** A planner that has not seen the staged rows would take them for none. */
  async #keepPlannerInformed(count) {
    this.#savedCount += count;
    if (this.#savedCount < this.#nextStatisticsAt) return;
    this.#nextStatisticsAt = 4 * this.#savedCount;
    await engineOf(this.db).refreshStatistics(this.db, 'places');
  }

  /** Reviews made while staging went to the live rows, so the staged ones may lack them. */
  async #replayReviews(trx) {
    const log = await trx
      .deleteFrom('reviews_to_replay')
      .returningAll()
      .execute();
    if (!log.length) return;
    const entries = await readEntries(trx, this.generation, query =>
      query.where(
        isOneOf(
          trx,
          'serial',
          log.map(line => line.serial),
        ),
      ),
    );
    const rows = await this.#compose(trx, entries);
    const cells = await replacePlaces(trx, this.generation, rows);
    const keys = new Set([...cells, ...log.map(line => line.cell)]);
    await rebuildCellsNow(trx, this.generation, keys);
  }

  async goLive(lock) {
    await rebuildCells(this, this.#changedCells);
    await this.#ensureLookupIndexes();
    await writeTransaction(this.db, async trx => {
      await lock.assertHeld();
      await this.#replayReviews(trx);
      await updateState(trx, { generation: this.generation, staging: 0 });
    });
  }
}

async function abandonStaging(db) {
  if (!(await readState(db)).staging) return;
  await discardStagedRows(db);
  await writeTransaction(db, async trx => {
    await updateState(trx, { staging: 0 });
    await trx.deleteFrom('reviews_to_replay').execute();
  });
}

// Tidying that fails is no reason to report failure: the next revision repeats it.
const ignore = () => {};

/**
 * Makes a bulk change, all or nothing, while reads and reviews go on.
 * docs/storage.md describes the steps.
 */
export async function revise(db, change) {
  const lock = await engineOf(db).tryLongLock();
  if (!lock) {
    throw new UserError(
      'Another import is running on this database. Try again when it ends.',
    );
  }
  try {
    await abandonStaging(db);
    await writeTransaction(db, trx => updateState(trx, { staging: 1 }));
    const revision = new Revision(db, await readState(db));
    const result = await change(revision);
    await revision.goLive(lock);
    await deleteRetiredRows(db).catch(ignore);
    return result;
  } catch (error) {
    await abandonStaging(db).catch(ignore);
    throw error;
  } finally {
    await lock.release();
  }
}
