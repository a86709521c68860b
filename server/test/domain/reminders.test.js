import { describe, expect, it } from 'vitest';
import { listDates } from '#src/domain/index.js';
import {
  findNextReminderDate,
  getNextSendDate,
  getSendTime,
  listDueReminders,
} from '#src/domain/reminders.js';
import { buildEntries, buildEntry, buildManualGrant, replayRecords } from './builders.js';

const TODAY = '2026-06-01';
const SETTINGS = { lead_days: 1, notify_leave: true, notify_expiry: true, notify_grant: true };

function listReminders(dueDate, records, settings) {
  return listDueReminders(replayRecords(dueDate, records), { ...SETTINGS, ...settings }, dueDate);
}

describe('a leave reminder', () => {
  it.each([
    [0, '2026-06-15'],
    [1, '2026-06-14'],
    [14, '2026-06-01'],
  ])('with a lead time of %i days is due on %s', (lead_days, dueDate) => {
    const reminders = listReminders(
      dueDate,
      { entries: [buildEntry('2026-06-15')] },
      { lead_days },
    );

    expect(reminders).toMatchObject([{ kind: 'leave', date: '2026-06-15' }]);
  });

  it('covers the AM and the PM half of one date', () => {
    const entries = [
      buildEntry('2026-06-02', { unit: 'am' }),
      buildEntry('2026-06-02', { unit: 'pm', type: 'planned' }),
    ];

    expect(listReminders(TODAY, { entries })).toMatchObject([{ kind: 'leave', entries }]);
  });

  it.each(['special', 'absence', 'other', 'holiday_work', 'comp_off'])(
    'is not due for %s',
    (type) => {
      expect(listReminders(TODAY, { entries: [buildEntry('2026-06-02', { type })] })).toEqual([]);
    },
  );
});

describe('an expiry reminder', () => {
  it.each([
    [30, '2027-03-02'],
    [7, '2027-03-25'],
  ])('is due %i days ahead, with the last usable day', (leadDays, dueDate) => {
    expect(listReminders(dueDate)).toMatchObject([
      { kind: 'expiry', leadDays, date: '2027-03-31' },
    ]);
  });

  it('leaves out what is booked before the expiry', () => {
    const entries = [buildEntry('2027-03-30'), buildEntry('2027-03-31', { hours: 3 })];

    expect(listReminders('2027-03-25', { entries })[0].amount).toEqual({
      days: 8,
      hours: 5,
      minutes: 0,
    });
  });

  it('is not due when bookings use all of the leave', () => {
    expect(listReminders('2027-03-02', { entries: buildEntries('2027-03-08', 10) })).toEqual([]);
  });

  it('adds up the grants that a job change ends', () => {
    const rules = [{}, { hire_date: '2026-11-01' }];

    expect(listReminders('2026-10-25', { rules })).toMatchObject([
      { date: '2026-10-31', amount: { days: 21 } },
    ]);
  });

  it('is due for a part of an opening balance', () => {
    const rules = [
      { hire_date: '2015-04-01', effective_from: '2027-01-01', opening_balance_days: 23 },
    ];

    expect(listReminders('2027-09-24', { rules })).toMatchObject([
      { date: '2027-09-30', amount: { days: 3 } },
    ]);
  });
});

describe('a grant reminder', () => {
  it('is due on the grant date', () => {
    expect(listReminders('2027-04-01')).toMatchObject([
      { kind: 'grant', date: '2027-04-01', days: 12 },
    ]);
  });

  it('is not due for a grant that was overridden with 0 days', () => {
    const { id } = replayRecords(TODAY).grants.find((grant) => grant.date === '2027-04-01');
    const manualGrants = [buildManualGrant('2027-04-01', 0, id)];

    expect(listReminders('2027-04-01', { manualGrants })).toEqual([]);
  });
});

describe('the toggles', () => {
  it.each([
    ['notify_leave', '2026-06-01'],
    ['notify_expiry', '2027-03-25'],
    ['notify_grant', '2027-04-01'],
  ])('%s off leaves nothing due on %s', (toggle, dueDate) => {
    const entries = [buildEntry('2026-06-02')];

    expect(listReminders(dueDate, { entries }, { [toggle]: false })).toEqual([]);
  });
});

describe('findNextReminderDate', () => {
  const ledger = replayRecords(TODAY, {
    entries: [buildEntry('2026-06-02'), buildEntry('2026-12-28')],
  });

  it('agrees with listDueReminders on every date', () => {
    const dates = listDates(TODAY, '2027-05-31');
    const expectedDates = ['2026-06-01', '2026-12-27', '2027-03-02', '2027-03-25', '2027-04-01'];

    expect(dates.filter((date) => listDueReminders(ledger, SETTINGS, date).length > 0)).toEqual(
      expectedDates,
    );
    expect(dates.filter((date) => findNextReminderDate(ledger, SETTINGS, date) === date)).toEqual(
      expectedDates,
    );
  });

  it('skips the dates without a reminder', () => {
    expect(findNextReminderDate(ledger, SETTINGS, '2026-06-02')).toBe('2026-12-27');
  });

  it('gives null when every toggle is off', () => {
    const settings = {
      lead_days: 1,
      notify_leave: false,
      notify_expiry: false,
      notify_grant: false,
    };

    expect(findNextReminderDate(ledger, settings, TODAY)).toBeNull();
  });
});

describe('the send time', () => {
  it.each([
    ['2027-03-13', '2027-03-13T13:00:00.000Z'],
    ['2027-03-14', '2027-03-14T12:00:00.000Z'],
  ])('follows daylight saving time on %s', (date, expectedInstant) => {
    expect(getSendTime(date, 'America/New_York').toISOString()).toBe(expectedInstant);
  });

  it.each([
    ['2026-06-01T07:59:59+09:00', '2026-06-01'],
    ['2026-06-01T08:00:00+09:00', '2026-06-02'],
  ])('after %s is on %s', (instant, expectedDate) => {
    expect(getNextSendDate(new Date(instant), 'Asia/Tokyo')).toBe(expectedDate);
  });
});
