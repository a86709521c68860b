import { beforeEach, describe, expect, it } from 'vitest';
import { createClient } from '#test/support/client.js';
import { buildEntry, buildNote, RECORD_ID, RULE_SET } from '#test/support/fixtures.js';
import {
  connectCalendar,
  registerDevice,
  startIntegrationApi,
} from '#test/support/integrations.js';
import { OPERATIONS } from '#test/support/openapi.js';
import { sendOperation } from './support/requests.js';

const PRIVATE_OPERATIONS = OPERATIONS.filter(({ isPublic }) => !isPublic);
const READ_OPERATIONS = PRIVATE_OPERATIONS.filter(({ method }) => method === 'get');
const WRITE_OPERATIONS = PRIVATE_OPERATIONS.filter(({ method }) => method !== 'get');
const OWNER_DATE = '2026-06-17';

const api = await startIntegrationApi();

/** Creates an account with a record of every kind, and returns its user id. */
async function createOwner() {
  const owner = await api.signUpUser({ ruleSets: [{ ...RULE_SET, workdays: [3] }] });
  await owner.post('/entries', buildEntry(OWNER_DATE, { id: RECORD_ID })).expect(201);
  await owner.post('/grants', { id: RECORD_ID, date: OWNER_DATE, days: 7 }).expect(201);
  await owner.post('/notes', buildNote(OWNER_DATE, { id: RECORD_ID })).expect(201);
  await owner.post('/billing/receipts', { platform: 'ios', receipt: 'dev-receipt-1' }).expect(200);
  await registerDevice(owner, 'owner-phone');
  await connectCalendar(owner);
  return owner.user.id;
}

/** Returns the rows of every table that belong to the user, as JSON text. */
async function listUserRows(userId) {
  const { rows: tables } = await api.pool.query(
    "SELECT table_name FROM information_schema.columns WHERE column_name = 'user_id'",
  );
  const selectStatements = [
    'SELECT to_json(users)::text FROM users WHERE id = $1',
    ...tables.map(
      ({ table_name: name }) => `SELECT to_json(${name})::text FROM ${name} WHERE user_id = $1`,
    ),
  ];
  return (await api.pool.query(`${selectStatements.join(' UNION ')} ORDER BY 1`, [userId])).rows;
}

describe('the public routes', () => {
  it('are these and no others', () => {
    expect(OPERATIONS.filter(({ isPublic }) => isPublic).map(({ path }) => path)).toEqual([
      '/health',
      '/auth/signup',
      '/auth/signin',
      '/auth/reset',
      '/auth/reset/link',
      '/auth/reset/confirm',
      '/holidays',
      '/google-calendar/callback',
    ]);
  });
});

describe.each([
  ['no token', undefined],
  ['an unknown token', 'unknown'],
])('with %s', (_name, token) => {
  it.each(PRIVATE_OPERATIONS)('$method $path is 401', async (operation) => {
    await sendOperation(createClient(api.url, token), operation).expect(401, {
      code: 'unauthorized',
      message: 'Please sign in again.',
    });
  });
});

describe("another user's records", () => {
  let client;

  beforeEach(async () => {
    client = await api.signUpUser({ ruleSets: [RULE_SET] });
  });

  it.each(READ_OPERATIONS)('make no difference to $method $path', async (operation) => {
    const { text: expectedText } = await sendOperation(client, operation).expect(200);

    await createOwner();

    await sendOperation(client, operation).expect(200, expectedText);
  });

  it.each(WRITE_OPERATIONS)('are neither changed nor shown by $method $path', async (operation) => {
    const ownerId = await createOwner();
    const expectedRows = await listUserRows(ownerId);

    const { status, text } = await sendOperation(client, operation);

    expect(status).toBeOneOf([200, 201, 204, 404, 409, 422]);
    expect(text).not.toContain(OWNER_DATE);
    expect(await listUserRows(ownerId)).toEqual(expectedRows);
  });
});
