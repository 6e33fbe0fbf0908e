import { parentPort } from 'node:worker_threads';
import { ExtractError } from '../ExtractError.js';
import { runTask } from './tasks.js';

parentPort.on('message', job => {
  try {
    parentPort.postMessage({ results: runTask(job) });
  } catch (error) {
    if (!(error instanceof ExtractError)) throw error;
    parentPort.postMessage({ fault: error.message });
  }
});
