import { beforeEach, describe, expect, it } from 'vitest';
import { startTestApi } from '#test/support/api.js';
import { buildEntry, buildNote, ONE_DAY_RULE_SET, RULE_SET } from '#test/support/fixtures.js';

const api = await startTestApi();
let client;

beforeEach(async () => {
  client = await api.signUpUser({ ruleSets: [RULE_SET] });
});

describe('GET /export.csv', () => {
  it('has a byte order mark, and every event and note oldest first', async () => {
    await client.post('/entries', buildEntry('2026-06-02', { unit: 'hours', hours: 3 }));
    await client.post('/entries', buildEntry('2026-06-03', { type: 'special', unit: 'pm' }));
    await client.post('/notes', buildNote('2026-06-02'));

    const { text } = await client.get('/export.csv').expect(200);

    expect(text.split('\r\n')).toEqual([
      '\uFEFFDate,Type,Details,Start time,Days,Hours,Minutes,Balance (days),Balance (hours),Balance (minutes),Not covered,Use by,Note,Note colour',
      '2025-04-01,Grant,Automatic,,10,0,0,10,0,0,,2027-03-31,,',
      '2026-04-01,Carryover,,,10,0,0,10,0,0,,,,',
      '2026-04-01,Grant,Automatic,,11,0,0,21,0,0,,2028-03-31,,',
      '2026-06-02,Paid leave,Hours,09:00,0,3,0,20,5,0,,,,',
      '2026-06-02,Note,,,,,,,,,,,Dentist,Red',
      '2026-06-03,Special leave,PM half,,0.5,0,0,20,5,0,,,,',
      '',
    ]);
  });

  it('is a download that is named after today', async () => {
    await client
      .get('/export.csv')
      .expect('Content-Type', 'text/csv; charset=utf-8')
      .expect('Content-Disposition', /^attachment; filename="?nokori-2026-06-01\.csv"?$/);
  });

  it('follows Accept-Language', async () => {
    const { text } = await client.get('/export.csv').set('Accept-Language', 'ja').expect(200);

    expect(text).toContain('取得期限,メモ,メモの色\r\n2025-04-01,付与,自動,');
  });

  it('shows what no grant covers', async () => {
    await client.post('/entries', buildEntry('2026-06-02'));
    await client.put('/rules', { rule_sets: [{ ...ONE_DAY_RULE_SET, opening_balance_days: 0.5 }] });

    const { text } = await client.get('/export.csv').expect(200);

    expect(text).toContain('2026-06-02,Paid leave,Full day,,1,0,0,0,0,0,0.5 d,,,');
  });

  it('names a job change', async () => {
    const newJob = { ...RULE_SET, hire_date: '2026-05-01', effective_from: '2026-05-01' };
    await client.put('/rules', { rule_sets: [RULE_SET, newJob] });

    const { text } = await client.get('/export.csv').expect(200);

    expect(text).toContain('2026-05-01,Rule change,Job change,');
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['+81 3 0000 0000', "'+81 3 0000 0000"],
    ['-2 h', "'-2 h"],
    ['@home', "'@home"],
    ['＝１＋１', "'＝１＋１"],
    ['first\nsecond', '"first\nsecond"'],
    ['Kyoto, "Gion"', '"Kyoto, ""Gion"""'],
  ])('keeps the note %j as text in one cell', async (noteText, expectedCell) => {
    await client.post('/notes', buildNote('2026-06-02', { text: noteText }));

    const { text } = await client.get('/export.csv').expect(200);

    expect(text).toContain(`,${expectedCell},Red\r\n`);
  });
});
