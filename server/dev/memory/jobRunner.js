import { enqueueCronTasks } from '#dev/cron.js';
import { createTaskList } from '#src/jobs/tasks.js';

const POLL_INTERVAL_MS = 50;
const CRON_INTERVAL_MS = 60_000;

/** Hands the in-memory queue to the real job handlers, and queues each cron task once a minute. */
export function startMemoryJobRunner(dependencies) {
  const { jobs } = dependencies.repositories;
  const taskList = createTaskList(dependencies);

  async function runDueJobs() {
    for (let job = await jobs.takeDueJob(); job; job = await jobs.takeDueJob()) {
      try {
        await taskList[job.task](job.payload);
      } catch (error) {
        dependencies.logger.error({ err: error, task: job.task }, 'Job failed');
        await jobs.retryJob(job);
      }
    }
  }

  const timers = [
    setInterval(runDueJobs, POLL_INTERVAL_MS),
    setInterval(() => enqueueCronTasks(dependencies), CRON_INTERVAL_MS),
  ];
  return { stop: async () => timers.forEach(clearInterval) };
}
