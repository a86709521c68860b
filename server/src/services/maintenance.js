import { deleteOldDeliveries } from './reminderDeliveries.js';

/** Resolves after one database query. */
export function checkHealth({ repositories }) {
  return repositories.health.checkConnection();
}

/** Deletes expired sessions, reset codes and deliveries, and the jobs with no attempt left. */
export async function deleteExpiredRows({ repositories, clock }) {
  const now = clock.getNow().toISOString();
  await repositories.sessions.deleteExpiredSessions(now);
  await repositories.resetCodes.deleteExpiredResetCodes(now);
  await deleteOldDeliveries({ repositories, clock });
  await repositories.jobs.deleteFailedJobs();
}
