import { describe, expect, it } from 'vitest';
import { addDays } from '#src/domain/index.js';
import { createStorages, insertUser } from '#test/support/storages.js';

describe.each(await createStorages())(
  '$name transactions',
  ({ repositories, runInTransaction }) => {
    it('commits the work and returns its result', async () => {
      const user = await runInTransaction(insertUser);

      expect(await repositories.users.lockUser(user.id)).toEqual(user);
    });

    it('rolls back when the work throws', async () => {
      const user = await insertUser(repositories);

      const transaction = runInTransaction(async ({ users }) => {
        await users.deleteUser(user.id);
        throw new Error('refused');
      });

      await expect(transaction).rejects.toThrow('refused');
      expect(await repositories.users.lockUser(user.id)).toEqual(user);
    });

    it('loses no update among transactions that lock the same user', async () => {
      const user = await insertUser(repositories);
      await repositories.users.updateUser({ ...user, premium_until: '2027-01-01' });
      const extendPremium = () =>
        runInTransaction(async ({ users }) => {
          const lockedUser = await users.lockUser(user.id);
          await users.updateUser({ ...user, premium_until: addDays(lockedUser.premium_until, 1) });
        });

      await Promise.all(Array.from({ length: 5 }, extendPremium));

      expect((await repositories.users.lockUser(user.id)).premium_until).toBe('2027-01-06');
    });
  },
);
