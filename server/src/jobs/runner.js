import { parseCronItems, run } from 'graphile-worker';
import { createWorkerLogger } from '#src/workerLogger.js';
import { createTaskList, CRON_ITEMS } from './tasks.js';

const CONCURRENT_JOB_COUNT = 8;

/** Starts graphile-worker. `stop()` on the result waits for the running jobs. */
export function startJobRunner(dependencies, connectionString) {
  return run({
    connectionString,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    logger: createWorkerLogger(dependencies.logger),
    taskList: createTaskList(dependencies),
    parsedCronItems: parseCronItems(CRON_ITEMS),
  });
}
