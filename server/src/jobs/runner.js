import { EventEmitter } from 'node:events';
import { parseCronItems, run } from 'graphile-worker';
import { StartupError } from '#src/errors.js';
import { createWorkerLogger } from '#src/workerLogger.js';
import { createTaskList, CRON_ITEMS } from './tasks.js';

export const CONCURRENT_JOB_COUNT = 8;

/** The first poll looks up the task ids. graphile-worker caches a failure and takes no job again. */
function waitForFirstPoll(events) {
  return new Promise((resolve, reject) => {
    events.once('job:start', resolve);
    events.once('worker:getJob:empty', resolve);
    events.once('worker:getJob:error', ({ error }) => {
      reject(new StartupError(`Cannot read the job queue: ${error.message}. Check PostgreSQL.`));
    });
  });
}

/** Starts graphile-worker, which outlasts a database outage. `stop()` waits for running jobs. */
export async function startJobRunner(dependencies, queuePool) {
  const { logger } = dependencies;
  // graphile-worker does not await the query that records a job's result, so an outage at that
  // moment would end the process. The job stays locked, as after a kill.
  process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));

  const events = new EventEmitter();
  const options = {
    pgPool: queuePool,
    events,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    logger: createWorkerLogger(logger),
    taskList: createTaskList(dependencies),
    parsedCronItems: parseCronItems(CRON_ITEMS),
  };
  const [runner] = await Promise.all([run(options), waitForFirstPoll(events)]);
  logger.info('Worker ready');
  return runner;
}
