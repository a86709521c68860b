import { describe, expect, it } from 'vitest';
import { buildStoredEntry, createStorages, insertUser } from '#test/support/storages.js';

const UNIQUE_VIOLATION = '23505';
const [{ repositories, pool }] = await createStorages();

async function insertOnOneDate(...units) {
  const user = await insertUser(repositories);
  const entries = units.map((unit) =>
    buildStoredEntry(
      '2026-06-02',
      unit === 'hours' ? { unit, hours: 1, start_time: '09:00' } : { unit },
    ),
  );
  return repositories.entries.insertEntries(user.id, entries);
}

describe('the schema', () => {
  it('accepts an AM and a PM entry on one date', async () => {
    await expect(insertOnOneDate('am', 'pm')).resolves.toBeUndefined();
  });

  it.each([
    ['full', 'full'],
    ['full', 'am'],
    ['full', 'pm'],
    ['full', 'hours'],
    ['am', 'am'],
    ['am', 'hours'],
    ['pm', 'pm'],
    ['pm', 'hours'],
    ['hours', 'hours'],
  ])('refuses %s and %s entries on one date', async (firstUnit, secondUnit) => {
    await expect(insertOnOneDate(firstUnit, secondUnit)).rejects.toMatchObject({
      code: UNIQUE_VIOLATION,
    });
  });

  it('has an index that starts with the column of each foreign key', async () => {
    const { rows: unindexedKeys } = await pool.query(
      `SELECT conname FROM pg_constraint
       WHERE contype = 'f' AND connamespace = 'public'::regnamespace AND NOT EXISTS (
         SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1] AND indpred IS NULL
       )`,
    );

    expect(unindexedKeys).toEqual([]);
  });
});
