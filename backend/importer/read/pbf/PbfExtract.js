import { availableParallelism } from 'node:os';
import { lowerBound, newPositions } from '../positions.js';
import { decoding, listBlobs, readBlob, readHeaderBlock } from './blobs.js';
import { runTask } from './tasks.js';
import { WorkerPool } from './WorkerPool.js';

// Below this, starting threads takes longer than reading the file.
const BYTES_PER_WORKER = 4 * 2 ** 20;
const MAX_WORKERS = 4;
const BLOBS_PER_JOB = 2;
const JOBS_AHEAD = MAX_WORKERS * 3;

const workersFor = ({ size }) =>
  Math.min(
    MAX_WORKERS,
    availableParallelism(),
    Math.floor(size / BYTES_PER_WORKER),
  );

/** Reads every block once, then only those that hold the ways and nodes it needs. */
export class PbfExtract {
  #file;
  #pool;
  #blobs = [];

  constructor(file, withBasemap, workers = workersFor(file)) {
    this.#file = file;
    this.withBasemap = withBasemap;
    this.#pool = workers > 1 ? new WorkerPool(workers) : null;
  }

  /** Calls `onResult(result, blob)` in file order, with few results held at once. */
  async #forEachBlob(blobs, task, input, onResult) {
    const running = [];
    const finishOldest = async () => {
      const { job, results } = running.shift();
      (await results).forEach((result, i) => onResult?.(result, job.blobs[i]));
    };
    for (let start = 0; start < blobs.length; start += BLOBS_PER_JOB) {
      const job = {
        task,
        // The base map can be given up part-way through a file.
        input: { fd: this.#file.fd, withBasemap: this.withBasemap, ...input },
        blobs: blobs.slice(start, start + BLOBS_PER_JOB),
      };
      const results = this.#pool?.run(job) ?? Promise.resolve(runTask(job));
      // A failure is reported when its turn comes, not as an unhandled one.
      results.catch(() => {});
      running.push({ job, results });
      if (running.length > (this.#pool ? JOBS_AHEAD : 0)) await finishOldest();
    }
    while (running.length > 0) await finishOldest();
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
