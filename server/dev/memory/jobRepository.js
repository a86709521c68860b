import { createTable } from './table.js';

/** Creates the in-memory counterpart of the job repository, plus what its worker needs. */
export function createJobRepository(tables) {
  const jobs = createTable(tables, 'jobs');
  return {
    async enqueueJob({ task, key, payload = {}, maxAttempts = 25 }) {
      if (key) jobs.deleteRows({ key });
      jobs.insertRows([{ task, key, payload, maxAttempts, attemptCount: 0, runAt: Date.now() }]);
    },
    deleteJobs: async (keyPrefix) => jobs.deleteRows((job) => job.key?.startsWith(keyPrefix)),
    deleteFailedJobs: async () => jobs.deleteRows((job) => job.attemptCount >= job.maxAttempts),

    /** Removes and returns the oldest job that is due. */
    async takeDueJob() {
      const dueJob = jobs.findRow(
        (job) => job.runAt <= Date.now() && job.attemptCount < job.maxAttempts,
      );
      jobs.deleteRows((job) => job === dueJob);
      return dueJob;
    },

    /** Puts a failed job back with graphile-worker's backoff, unless a newer one has its key. */
    async retryJob(job) {
      if (job.key && jobs.findRow({ key: job.key })) return;
      const attemptCount = job.attemptCount + 1;
      const runAt = Date.now() + Math.exp(Math.min(attemptCount, 10)) * 1000;
      jobs.insertRows([{ ...job, attemptCount, runAt }]);
    },
  };
}
