import { beforeEach, describe, expect, it } from 'vitest';
import { startTestApi } from '#test/support/api.js';
import { buildEntry, OTHER_RECORD_ID, RECORD_ID, RULE_SET } from '#test/support/fixtures.js';

const ENTRIES = [
  buildEntry('2026-06-02', { id: RECORD_ID }),
  buildEntry('2026-06-03', { id: OTHER_RECORD_ID }),
];

const api = await startTestApi();
let client;

beforeEach(async () => {
  client = await api.signUpUser({ ruleSets: [RULE_SET] });
});

describe('POST /entries/batch', () => {
  it('saves every entry and returns the fresh balance', async () => {
    const { body } = await client.post('/entries/batch', { entries: ENTRIES }).expect(201);

    expect(body).toMatchObject({ entries: ENTRIES, balance: { remaining_days: 19 } });
  });

  it('saves nothing when one entry is refused', async () => {
    await client
      .post('/entries/batch', { entries: [...ENTRIES, buildEntry('2026-06-06')] })
      .expect(409);

    await client.get('/entries').expect(200, { entries: [] });
  });

  it('names the date of the refused entry', async () => {
    const { body } = await client
      .post('/entries/batch', { entries: [...ENTRIES, buildEntry('2026-06-03')] })
      .expect(409);

    expect(body).toMatchObject({ code: 'date_conflict', details: { date: '2026-06-03' } });
  });

  it('answers a repeat with 200 and doubles nothing', async () => {
    await client.post('/entries/batch', { entries: ENTRIES }).expect(201);

    const { body } = await client.post('/entries/batch', { entries: ENTRIES }).expect(200);

    expect(body).toMatchObject({ entries: ENTRIES, balance: { remaining_days: 19 } });
  });

  it('adds the entries that are missing from a partial repeat', async () => {
    await client.post('/entries', ENTRIES[0]).expect(201);

    const { body } = await client.post('/entries/batch', { entries: ENTRIES }).expect(201);

    expect(body).toMatchObject({ entries: ENTRIES, balance: { remaining_days: 19 } });
  });

  it('refuses an id that is used twice', async () => {
    const entries = [ENTRIES[0], buildEntry('2026-06-03', { id: RECORD_ID.toUpperCase() })];

    const { body } = await client.post('/entries/batch', { entries }).expect(409);

    expect(body.code).toBe('id_conflict');
  });
});

describe('POST /entries/batch/delete', () => {
  it('undoes a batch and leaves other entries', async () => {
    await client.post('/entries', buildEntry('2026-06-10')).expect(201);
    await client.post('/entries/batch', { entries: ENTRIES }).expect(201);

    const { body } = await client
      .post('/entries/batch/delete', { ids: [RECORD_ID, OTHER_RECORD_ID] })
      .expect(200);

    expect(body.balance.remaining_days).toBe(20);
  });
});
