import { CRON_ITEMS } from '#src/jobs/tasks.js';

/** Queues every scheduled task now, whatever its schedule. */
export async function enqueueCronTasks({ repositories }) {
  for (const { task } of CRON_ITEMS) {
    await repositories.jobs.enqueueJob({ task, key: task });
  }
}
