import { beforeEach, describe, expect, it } from 'vitest';
import { startTestApi } from '#test/support/api.js';
import {
  buildEntry,
  buildNote,
  NOW,
  OTHER_RECORD_ID,
  RECORD_ID,
  RULE_SET,
} from '#test/support/fixtures.js';

const api = await startTestApi();
let client;

beforeEach(async () => {
  client = await api.signUpUser({ ruleSets: [RULE_SET] });
});

describe.each([
  {
    collection: 'entries',
    key: 'entry',
    content: buildEntry('2026-06-02'),
    change: { unit: 'am' },
  },
  {
    collection: 'grants',
    key: 'grant',
    content: { date: '2026-05-01', days: 2 },
    change: { days: 3 },
  },
  { collection: 'notes', key: 'note', content: buildNote('2026-06-02'), change: { color: 'blue' } },
])('$collection', ({ collection, key, content, change }) => {
  const path = `/${collection}`;
  const recordPath = `${path}/${RECORD_ID}`;
  const changedContent = { ...content, ...change };
  let createdBody;

  async function findStoredRecord() {
    const { body } = await client.get(path).expect(200);
    return body[collection].find((record) => record.id === RECORD_ID);
  }

  beforeEach(async () => {
    createdBody = (await client.post(path, { ...content, id: RECORD_ID }).expect(201)).body;
  });

  describe('POST', () => {
    it('stores the record as it returned it', async () => {
      expect(await findStoredRecord()).toEqual(createdBody[key]);
    });

    it.each([RECORD_ID, RECORD_ID.toUpperCase()])(
      'answers a repeat of id %s with the stored record',
      async (id) => {
        api.clock.setNow('2026-06-01T04:00:00Z');

        await client.post(path, { ...content, id }).expect(200, createdBody);
      },
    );

    it('refuses the same id with other content', async () => {
      const { body } = await client.post(path, { ...changedContent, id: RECORD_ID }).expect(409);

      expect(body.code).toBe('id_conflict');
    });

    it('refuses a second record on the date', async () => {
      const { body } = await client.post(path, content).expect(409);

      expect(body.code).toBe('date_conflict');
    });

    it('ignores unknown fields', async () => {
      const { body } = await client
        .post(path, { ...content, date: '2026-06-03', user_id: OTHER_RECORD_ID })
        .expect(201);

      expect(body[key]).not.toHaveProperty('user_id');
    });
  });

  describe('PUT', () => {
    it.each([NOW, '2026-06-01T12:00:00+09:00', undefined])(
      'stores a change that was based on version %s',
      async (updatedAt) => {
        await client.put(recordPath, { ...changedContent, updated_at: updatedAt }).expect(200);

        expect(await findStoredRecord()).toMatchObject(changedContent);
      },
    );

    it('raises updated_at although the clock stands still', async () => {
      const { body } = await client.put(recordPath, changedContent).expect(200);

      expect(body[key].updated_at).toBe('2026-06-01T03:00:00.001Z');
    });

    it('refuses to overwrite the change of another phone', async () => {
      await client.put(recordPath, { ...changedContent, updated_at: NOW }).expect(200);

      const { body } = await client.put(recordPath, { ...content, updated_at: NOW }).expect(409);

      expect(body.code).toBe('stale_record');
    });

    it('accepts a retry whose content is already stored', async () => {
      const { body } = await client.put(recordPath, { ...changedContent, updated_at: NOW });

      await client.put(recordPath, { ...changedContent, updated_at: NOW }).expect(200, body);
    });

    it('refuses a move to the date of another record', async () => {
      await client.post(path, { ...content, date: '2026-06-03' }).expect(201);

      const { body } = await client.put(recordPath, { ...content, date: '2026-06-03' }).expect(409);

      expect(body.code).toBe('date_conflict');
    });

    it('accepts an id in capitals', async () => {
      await client.put(`${path}/${RECORD_ID.toUpperCase()}`, changedContent).expect(200);
    });

    it('answers 404 for an unknown id', async () => {
      await client.put(`${path}/${OTHER_RECORD_ID}`, content).expect(404);
    });
  });

  describe('DELETE', () => {
    it('removes the record and returns the fresh balance', async () => {
      const { body } = await client.delete(recordPath).expect(200);

      expect(body.balance.remaining_days).toBe(21);
      expect(await findStoredRecord()).toBeUndefined();
    });

    it('succeeds for an unknown id', async () => {
      await client.delete(`${path}/${OTHER_RECORD_ID}`).expect(200);
    });
  });

  describe('another user', () => {
    let otherClient;

    beforeEach(async () => {
      otherClient = await api.signUpUser({ ruleSets: [RULE_SET] });
    });

    it('gets 404 for a change to the record', async () => {
      await otherClient.put(recordPath, changedContent).expect(404);
    });

    it('can create, change and delete the same id without touching the record', async () => {
      await otherClient.post(path, { ...content, id: RECORD_ID }).expect(201);
      await otherClient.put(recordPath, changedContent).expect(200);
      await otherClient.delete(recordPath).expect(200);

      expect(await findStoredRecord()).toEqual(createdBody[key]);
    });
  });
});
