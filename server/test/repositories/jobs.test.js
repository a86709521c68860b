import { describe, expect, it } from 'vitest';
import { createStorages } from '#test/support/storages.js';

const [postgres, memory] = await createStorages();

async function takePostgresPayloads() {
  const { rows } = await postgres.pool.query(
    `SELECT payload FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))
     ORDER BY id`,
  );
  return rows.map((row) => row.payload);
}

async function takeMemoryPayloads() {
  const job = await memory.repositories.jobs.takeDueJob();
  return job ? [job.payload, ...(await takeMemoryPayloads())] : [];
}

describe.each([
  { ...postgres, takePayloads: takePostgresPayloads },
  { ...memory, takePayloads: takeMemoryPayloads },
])('$name job repository', ({ repositories: { jobs }, runInTransaction, takePayloads }) => {
  it('replaces a waiting job that has the same key', async () => {
    await jobs.enqueueJob({ task: 'sync', key: 'first:sync', payload: { version: 1 } });
    await jobs.enqueueJob({ task: 'sync', key: 'first:sync', payload: { version: 2 } });

    expect(await takePayloads()).toEqual([{ version: 2 }]);
  });

  it('deletes only the jobs under a key prefix', async () => {
    await jobs.enqueueJob({ task: 'sync', key: 'first:sync', payload: { userId: 'first' } });
    await jobs.enqueueJob({ task: 'sync', key: 'second:sync', payload: { userId: 'second' } });

    await jobs.deleteJobs('first:');

    expect(await takePayloads()).toEqual([{ userId: 'second' }]);
  });

  it('keeps a job with attempts left when it deletes the failed ones', async () => {
    await jobs.enqueueJob({ task: 'sync', payload: { version: 1 } });

    await jobs.deleteFailedJobs();

    expect(await takePayloads()).toEqual([{ version: 1 }]);
  });

  it('drops the job of a transaction that rolls back', async () => {
    const transaction = runInTransaction(async (repositories) => {
      await repositories.jobs.enqueueJob({ task: 'sync' });
      throw new Error('refused');
    });

    await expect(transaction).rejects.toThrow('refused');
    expect(await takePayloads()).toEqual([]);
  });
});
