/** Creates the repository of graphile-worker's queue. */
export function createJobRepository(query) {
  return {
    /**
     * Queues a task, replacing a waiting job with the same `key`. The key of a user's job starts
     * with `<user id>:`, so that deleting the account finds it.
     */
    async enqueueJob({ task, key, payload = {}, maxAttempts = 25 }) {
      await query(
        'SELECT FROM graphile_worker.add_job($1, $2, job_key => $3, max_attempts => $4)',
        [task, JSON.stringify(payload), key, maxAttempts],
      );
    },

    /** Removes the waiting jobs whose key starts with `keyPrefix`; running ones are not retried. */
    async deleteJobs(keyPrefix) {
      await query(
        'SELECT graphile_worker.remove_job(key) FROM graphile_worker.jobs WHERE starts_with(key, $1)',
        [keyPrefix],
      );
    },

    /** Removes the jobs that have used all of their attempts. */
    async deleteFailedJobs() {
      await query(
        `SELECT FROM graphile_worker.complete_jobs(ARRAY(
           SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts AND locked_at IS NULL
         ))`,
      );
    },
  };
}
