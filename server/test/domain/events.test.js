import { describe, expect, it } from 'vitest';
import { isValidEventCursor, listEvents } from '#src/domain/index.js';
import {
  buildEntries,
  buildEntry,
  buildManualGrant,
  formatAmount,
  replayRecords,
  summarizeEvents,
} from './builders.js';

const TODAY = '2026-07-01';
const listEventDates = (page) => page.events.map((event) => event.date);

function summarizeDate(ledger, date) {
  return listEvents(ledger)
    .events.filter((event) => event.date === date)
    .map((event) => [event.type, formatAmount(event.balance_after)])
    .reverse();
}

describe('the order within a date', () => {
  it('is expiry, rule change, carryover, grant and entries', () => {
    const ledger = replayRecords('2027-04-01', {
      rules: [{}, { effective_from: '2027-04-01' }],
      entries: [buildEntry('2027-04-01', { unit: 'pm' }), buildEntry('2027-04-01', { unit: 'am' })],
    });
    expect(summarizeDate(ledger, '2027-04-01')).toEqual([
      ['expiry', '11 d'],
      ['rule_change', '11 d'],
      ['carryover', '11 d'],
      ['grant', '23 d'],
      ['entry', '22.5 d'],
      ['entry', '22 d'],
    ]);
  });

  it('starts the first RuleSet with its opening balance and no rule change', () => {
    const rules = [{ effective_from: '2026-04-01', opening_balance_days: 4 }];
    expect(summarizeDate(replayRecords(TODAY, { rules }), '2026-04-01')).toEqual([
      ['opening_balance', '4 d'],
      ['grant', '15 d'],
    ]);
  });
});

describe('event details', () => {
  const findLatestEvent = (type, records) =>
    listEvents(replayRecords(TODAY, records), { types: [type] }).events[0];

  it('names the RuleSet of a revision', () => {
    expect(
      findLatestEvent('rule_change', { rules: [{}, { effective_from: '2026-06-01' }] }),
    ).toEqual({
      id: 'rule_change:rules-2026-06-01',
      date: '2026-06-01',
      type: 'rule_change',
      amount: null,
      balance_after: { days: 21, hours: 0, minutes: 0 },
      rule_set_id: 'rules-2026-06-01',
      is_job_change: false,
    });
  });

  it('marks a job change', () => {
    const rules = [{}, { hire_date: '2026-06-01' }];
    expect(findLatestEvent('rule_change', { rules }).is_job_change).toBe(true);
  });

  it('blames a job change only for leave that was still valid', () => {
    const ledger = replayRecords(TODAY, { rules: [{}, { hire_date: '2027-04-01' }] });
    expect(listEvents(ledger, { types: ['expiry'] }).events).toMatchObject([
      { source: { id: 'job-1:2' }, reason: 'job_change' },
      { source: { id: 'job-1:1' }, reason: 'validity_ended' },
    ]);
  });

  it('names the newest source of a carryover', () => {
    const manualGrants = [buildManualGrant('2025-08-01', 2)];
    expect(findLatestEvent('carryover', { manualGrants })).toMatchObject({
      amount: { days: 12 },
      source: { id: 'manual-2025-08-01' },
    });
  });

  it('has no carryover when nothing is left', () => {
    const ledger = replayRecords(TODAY, { entries: buildEntries('2025-06-02', 10) });
    expect(summarizeEvents(ledger, 'carryover')).toEqual([]);
  });

  it('gives no amount to an entry that does not draw on the balance', () => {
    const entries = [buildEntry('2026-06-01', { type: 'special' })];
    expect(findLatestEvent('entry', { entries })).toMatchObject({
      amount: null,
      entry: { days_equiv: 1 },
    });
  });
});

describe('the end of the list', () => {
  it.each([
    ['today', {}, '2026-04-01'],
    ['the last entry', { entries: [buildEntry('2027-04-01')] }, '2027-04-01'],
    ['the last RuleSet', { rules: [{}, { effective_from: '2028-05-01' }] }, '2028-04-01'],
    ['the last grant', { manualGrants: [buildManualGrant('2034-05-01', 1)] }, '2034-04-01'],
  ])('is %s when nothing is later', (_, records, expectedDate) => {
    const page = listEvents(replayRecords(TODAY, records), { types: ['carryover'], limit: 1 });
    expect(listEventDates(page)).toEqual([expectedDate]);
  });
});

describe('paging', () => {
  const entries = buildEntries('2026-06-01', 4);
  const readPage = (pageEntries, cursor) =>
    listEvents(replayRecords(TODAY, { entries: pageEntries }), {
      types: ['entry'],
      limit: 2,
      cursor,
    });
  const cursor = readPage(entries).next_cursor;

  it('starts with the newest events', () => {
    expect(listEventDates(readPage(entries))).toEqual(['2026-06-04', '2026-06-03']);
  });

  it.each([
    ['nothing changes', entries],
    ['a newer entry is added', [...entries, buildEntry('2026-06-05')]],
    ['a newer entry is deleted', entries.slice(0, 3)],
    ["the cursor's own entry is deleted", entries.toSpliced(2, 1)],
  ])('continues after the cursor when %s', (_, currentEntries) => {
    expect(listEventDates(readPage(currentEntries, cursor))).toEqual(['2026-06-02', '2026-06-01']);
  });

  it('has no cursor after the last matching event', () => {
    expect(readPage(entries, cursor).next_cursor).toBeNull();
  });

  it('filters by several types', () => {
    const page = listEvents(replayRecords(TODAY, { entries }), { types: ['grant', 'carryover'] });
    expect(page.events.map((event) => event.type)).toEqual(['grant', 'carryover', 'grant']);
  });

  it.each([
    '',
    'not-a-cursor',
    `${cursor}!`,
    Buffer.from('2026-02-30/6/0:id').toString('base64url'),
    Buffer.from('2026-06-01/9/id').toString('base64url'),
  ])('reports the cursor %j as malformed', (text) => {
    expect(isValidEventCursor(text)).toBe(false);
  });
});
