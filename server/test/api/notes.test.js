import { beforeEach, describe, expect, it } from 'vitest';
import { startTestApi } from '#test/support/api.js';
import { buildNote, RULE_SET } from '#test/support/fixtures.js';

const api = await startTestApi();
let client;

beforeEach(async () => {
  client = await api.signUpUser({ ruleSets: [RULE_SET] });
});

describe('/notes', () => {
  it.each([
    ['quotes and backslashes', `It's "C:\\leave"; 100%`],
    ['line breaks and spaces', ' 午前：歯医者\n午後：役所 '],
    ['500 emoji', '🌸'.repeat(500)],
  ])('keeps text with %s as it was typed', async (_name, text) => {
    await client.post('/notes', buildNote('2026-06-02', { text })).expect(201);

    const { body } = await client.get('/notes').expect(200);

    expect(body.notes[0].text).toBe(text);
  });

  it('lists by date within inclusive bounds', async () => {
    for (const date of ['2026-06-04', '2026-06-03', '2026-06-02', '2026-06-01']) {
      await client.post('/notes', buildNote(date)).expect(201);
    }

    const { body } = await client.get('/notes?from=2026-06-02&to=2026-06-03').expect(200);

    expect(body.notes.map((note) => note.date)).toEqual(['2026-06-02', '2026-06-03']);
  });

  it('accepts a date before the first RuleSet', async () => {
    await client.post('/notes', buildNote('2020-01-01')).expect(201);
  });
});
