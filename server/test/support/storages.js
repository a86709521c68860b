import { randomUUID } from 'node:crypto';
import { afterAll } from 'vitest';
import { createMemoryDatabase } from '#dev/memory/database.js';
import { createLogger } from '#src/logger.js';
import { createDatabase } from '#src/repositories/database.js';
import { createTestDatabase } from './database.js';
import { NOW } from './fixtures.js';

/** Returns both sets of repositories, as `{ name, repositories, runInTransaction }` each. */
export async function createStorages() {
  const { url } = await createTestDatabase();
  const postgres = createDatabase(url, createLogger('silent'));
  afterAll(() => postgres.pool.end());
  return [
    { name: 'PostgreSQL', ...postgres },
    { name: 'in-memory', ...createMemoryDatabase() },
  ];
}

/** Returns a user record with a unique id and address, and any field overridden. */
export function buildUser(overrides) {
  const id = randomUUID();
  return {
    id,
    email: `${id}@example.com`,
    tz: 'Asia/Tokyo',
    locale: 'en',
    trial_ends_at: '2026-08-29',
    premium_until: null,
    created_at: NOW,
    updated_at: NOW,
    ...overrides,
  };
}

/** Inserts and returns a new user. */
export async function insertUser(repositories) {
  const user = buildUser();
  await repositories.users.insertUser(user, 'password hash');
  return user;
}

/** Returns an entry as it is stored, with any field overridden. */
export function buildStoredEntry(date, overrides) {
  return {
    id: randomUUID(),
    date,
    type: 'paid',
    unit: 'full',
    hours: null,
    start_time: null,
    gcal_event_id: null,
    updated_at: NOW,
    ...overrides,
  };
}
