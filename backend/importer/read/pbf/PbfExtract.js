import { inBatches } from '../../../inBatches.js';
import { overlap, workerCount, WorkerPool } from '../../../workers.js';
import { ExtractError } from '../ExtractError.js';
import { lowerBound, newPositions } from '../positions.js';
import { decoding, listBlobs, readBlob, readHeaderBlock } from './blobs.js';
import { runTask } from './tasks.js';

const WORKER = new URL('./worker.js', import.meta.url);
// Below this, starting a thread takes longer than reading the file.
const BYTES_PER_WORKER = 4 * 2 ** 20;
const BLOBS_PER_JOB = 4;
const JOBS_PER_WORKER = 4;

// An error from another thread has lost its class.
function rethrowAsOurs(error) {
  throw error.name === ExtractError.name
    ? new ExtractError(error.message)
    : error;
}

/** Reads every block once, then only those that hold the ways and nodes it needs. */
export class PbfExtract {
  #file;
  #pool;
  #blobs = [];

  constructor(
    file,
    withBasemap,
    workers = workerCount(file.size / BYTES_PER_WORKER),
  ) {
    this.#file = file;
    this.withBasemap = withBasemap;
    this.#pool = workers > 1 ? new WorkerPool(WORKER, workers) : null;
  }

  /** Calls `onResult(result, blob)` in file order, with few results held at once. */
  #forEachBlob(allBlobs, task, input, onResult) {
    const pool = this.#pool;
    return overlap(
      inBatches(allBlobs, BLOBS_PER_JOB),
      pool ? pool.size * JOBS_PER_WORKER : 1,
      async blobs => {
        // The base map can be given up part-way through a file.
        const { withBasemap } = this;
        const { fd } = this.#file;
        const job = { task, blobs, input: { fd, withBasemap, ...input } };
        return pool ? pool.run(job).catch(rethrowAsOurs) : runTask(job);
      },
      (results, blobs) =>
        results.forEach((result, i) => onResult?.(result, blobs[i])),
    );
  }

  async scan(onItem, onBytes) {
    const blobs = listBlobs(this.#file);
    const headers = blobs
      .filter(blob => blob.type === 'OSMHeader')
      .map(blob =>
        decoding(blob.offset, () =>
          readHeaderBlock(readBlob(this.#file.fd, blob)),
        ),
      );
    // Files joined end to end have a header each, and no one of them is true.
    const header =
      headers.length === 1 ? headers[0] : { bounds: null, dataTime: 0 };

    this.#blobs = blobs.filter(blob => blob.type === 'OSMData');
    const input = { needsEditTime: !header.dataTime };
    await this.#forEachBlob(this.#blobs, 'scan', input, (result, blob) => {
      blob.idRanges = result.idRanges;
      header.dataTime = Math.max(header.dataTime, result.newestEdit);
      result.items.forEach(onItem);
      onBytes(blob.offset + blob.length);
    });
    return header;
  }

  #blobsHolding(type, ids) {
    return this.#blobs.filter(({ idRanges }) => {
      const [lowest, highest] = idRanges[type];
      return ids[lowerBound(ids, lowest)] <= highest;
    });
  }

  async wayNodes(ids) {
    const ways = new Map();
    await this.#forEachBlob(
      this.#blobsHolding('way', ids),
      'wayNodes',
      { ids },
      found => {
        for (const [id, nodeIds] of found) ways.set(id, nodeIds);
      },
    );
    return ways;
  }

  async locate(ids) {
    const positions = newPositions(ids);
    await this.#forEachBlob(this.#blobsHolding('node', ids), 'locate', {
      ids,
      positions,
    });
    return positions;
  }

  async close() {
    await this.#pool?.close();
  }
}
