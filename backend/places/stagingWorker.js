import { workerData } from 'node:worker_threads';
import { bulkTransaction, connect } from '../db/index.js';
import { answerJobs } from '../workers.js';
import { STAGING_STEPS } from './staging.js';

const { address, generation, stamp } = workerData;
const db = await connect({ ...address, isBulkOnly: true });
const write = work => bulkTransaction(db, work);

answerJobs(({ step, batch }) =>
  STAGING_STEPS[step]({ db, generation, stamp, write }, batch),
);
