import { Worker } from 'node:worker_threads';
import { ExtractError } from '../ExtractError.js';

function startWorker() {
  const worker = new Worker(new URL('./worker.js', import.meta.url), {
    execArgv: [],
  });
  // A worker answers its jobs in the order that it got them.
  const waiting = [];
  worker.on('message', ({ results, fault }) => {
    const { resolve, reject } = waiting.shift();
    if (fault) reject(new ExtractError(fault));
    else resolve(results);
  });
  worker.on('error', error =>
    waiting.splice(0).forEach(({ reject }) => reject(error)),
  );
  return { worker, waiting };
}

export class WorkerPool {
  #members;

  constructor(size) {
    this.#members = Array.from({ length: size }, startWorker);
  }

  run(job) {
    const { worker, waiting } = this.#members.reduce((idlest, member) =>
      member.waiting.length < idlest.waiting.length ? member : idlest,
    );
    return new Promise((resolve, reject) => {
      waiting.push({ resolve, reject });
      worker.postMessage(job);
    });
  }

  close = () =>
    Promise.all(this.#members.map(({ worker }) => worker.terminate()));
}
