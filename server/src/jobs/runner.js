import { EventEmitter } from 'node:events';
import { parseCronItems, run } from 'graphile-worker';
import { StartupError } from '#src/errors.js';
import { createWorkerLogger } from '#src/workerLogger.js';
import { createTaskList, CRON_ITEMS } from './tasks.js';

const CONCURRENT_JOB_COUNT = 8;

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

/**
 * Starts graphile-worker. `stop()` on the result waits for the running jobs. It outlasts a database
 * outage while idle, but ends the process with status 1 if it cannot record the result of a job.
 */
export async function startJobRunner(dependencies, connectionString) {
  const events = new EventEmitter();
  const options = {
    connectionString,
    events,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    logger: createWorkerLogger(dependencies.logger),
    taskList: createTaskList(dependencies),
    parsedCronItems: parseCronItems(CRON_ITEMS),
  };
  const [runner] = await Promise.all([run(options), waitForFirstPoll(events)]);
  return runner;
}
