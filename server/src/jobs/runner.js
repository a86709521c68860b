import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { parseCronItems, run } from 'graphile-worker';
import { createWorkerLogger } from '#src/workerLogger.js';
import { createTaskList, CRON_ITEMS } from './tasks.js';

const CONCURRENT_JOB_COUNT = 8;
const RESTART_DELAY_MS = 2_000;

/** Resolves after the first poll of the queue, with whether it succeeded. */
function waitForFirstPoll(events) {
  return new Promise((resolve) => {
    events.once('job:start', () => resolve(true));
    events.once('worker:getJob:empty', () => resolve(true));
    events.once('worker:getJob:error', () => resolve(false));
  });
}

/** Runs graphile-worker until `stopRequest` resolves or a database outage disables it. */
async function runWorker(dependencies, connectionString, stopRequest) {
  const events = new EventEmitter();
  const firstPoll = waitForFirstPoll(events);
  const runner = await run({
    connectionString,
    events,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    logger: createWorkerLogger(dependencies.logger),
    taskList: createTaskList(dependencies),
    parsedCronItems: parseCronItems(CRON_ITEMS),
    // When it cannot record a job's result, it stops with batching, and crashes without.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  // The first poll looks up the task ids, and a failure of that lookup is cached for good.
  if (await firstPoll) await Promise.race([runner.promise, stopRequest]);
  // stop() rejects when the runner has already stopped itself.
  await Promise.allSettled([runner.stop(), runner.promise]);
}

/** Runs jobs, and resumes after a database outage. `stop()` waits for the jobs in progress. */
export function startJobRunner(dependencies, connectionString) {
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');

  async function runUntilStopped() {
    while (!stopController.signal.aborted) {
      await runWorker(dependencies, connectionString, stopRequest).catch((error) => {
        dependencies.logger.error({ err: error }, 'Job runner failed');
      });
      if (!stopController.signal.aborted) await setTimeout(RESTART_DELAY_MS);
    }
  }

  const completion = runUntilStopped();
  return {
    stop() {
      stopController.abort();
      return completion;
    },
  };
}
