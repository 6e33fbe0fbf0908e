import { answerJobs } from '../../../workers.js';
import { runTask } from './tasks.js';

answerJobs(runTask);
