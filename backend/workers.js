import { availableParallelism } from 'node:os';
import { parentPort, Worker } from 'node:worker_threads';

const MAX_WORKERS = 4;
// With no limit, V8 lets a heap grow fourfold between collections.
const HEAP_LIMITS = { maxOldGenerationSizeMb: 1000 };

/** How many threads to use for work that is worth `wanted` of them. */
export const workerCount = wanted =>
  Math.min(MAX_WORKERS, availableParallelism(), Math.floor(wanted));

function startWorker(script, workerData) {
  const worker = new Worker(script, {
    workerData,
    resourceLimits: HEAP_LIMITS,
    execArgv: [],
  });
  const member = { worker, waiting: new Map(), crash: null };
  worker.on('message', ({ id, result, failure }) => {
    const { resolve, reject } = member.waiting.get(id);
    member.waiting.delete(id);
    if (failure) reject(Object.assign(new Error(), failure));
    else resolve(result);
  });
  worker.on('error', error => {
    member.crash = error;
    member.waiting.forEach(({ reject }) => reject(error));
    member.waiting.clear();
  });
  return member;
}

/** Threads that each run `script`, which calls `answerJobs`. */
export class WorkerPool {
  #members;
  #nextId = 0;

  constructor(script, size, workerData) {
    this.size = size;
    this.#members = Array.from({ length: size }, () =>
      startWorker(script, workerData),
    );
  }

  run(job) {
    const { worker, waiting, crash } = this.#members.reduce((idlest, member) =>
      member.waiting.size < idlest.waiting.size ? member : idlest,
    );
    if (crash) return Promise.reject(crash);
    return new Promise((resolve, reject) => {
      const id = this.#nextId++;
      waiting.set(id, { resolve, reject });
      worker.postMessage({ id, job });
    });
  }

  close = () =>
    Promise.all(this.#members.map(({ worker }) => worker.terminate()));
}

/** A worker's side of the pool. */
export function answerJobs(work) {
  parentPort.on('message', async ({ id, job }) => {
    try {
      parentPort.postMessage({ id, result: await work(job) });
    } catch ({ name, message, code, stack }) {
      // A cloned Error loses its name and code.
      parentPort.postMessage({ id, failure: { name, message, code, stack } });
    }
  });
}

/**
 * Runs `work` on up to `atOnce` jobs at a time, and `onResult(result, job)` in
 * their order. Even after a failure, it ends only when no job is running.
 */
export async function overlap(jobs, atOnce, work, onResult) {
  const running = [];
  const finishOldest = async () => {
    const { job, result } = running.shift();
    const value = await result;
    onResult?.(value, job);
  };
  try {
    for await (const job of jobs) {
      const result = work(job);
      // A failure is reported when its turn comes, not as an unhandled one.
      result.catch(() => {});
      if (running.push({ job, result }) >= atOnce) await finishOldest();
    }
    while (running.length > 0) await finishOldest();
  } finally {
    await Promise.allSettled(running.map(({ result }) => result));
  }
}
