import { getLocalDate } from '#src/domain/index.js';
import { ApiError } from '#src/errors.js';

/**
 * Runs `write({ repositories, user, now, today })` in one transaction that holds the lock on the
 * user's row. Every change to a user's data goes through here, so the changes of two phones apply
 * one after the other, and each is checked against the result of the last.
 */
export function runUserWrite({ runInTransaction, clock }, userId, write) {
  return runInTransaction(async (repositories) => {
    const user = await repositories.users.lockUser(userId);
    // Another phone deleted the account while this request waited for the lock.
    if (!user) throw new ApiError('unauthorized');

    const now = clock.getNow();
    return write({ repositories, user, now, today: getLocalDate(now, user.tz) });
  });
}
