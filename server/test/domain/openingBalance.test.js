import { describe, expect, it } from 'vitest';
import { listGrants } from '#src/domain/index.js';
import {
  EMPTY_SCHEME,
  formatAmount,
  formatBalance,
  PUBLIC_SERVANT,
  replayRecords,
  summarizeEvents,
} from './builders.js';

function replayOpening(fields) {
  const rules = [{ hire_date: '2015-04-01', effective_from: '2027-01-01', ...fields }];
  return replayRecords('2027-01-01', { rules });
}

function summarizeParts(fields) {
  return listGrants(replayOpening(fields)).opening_balance_parts.map((part) => [
    part.source.expires_on,
    formatAmount(part.granted),
  ]);
}

describe('the parts of an opening balance', () => {
  it('fill the newest grant first', () => {
    expect(summarizeParts({ opening_balance_days: 12.5 })).toEqual([['2028-10-01', '12.5 d']]);
  });

  it('leave hours with the oldest part', () => {
    expect(summarizeParts({ opening_balance_days: 23, opening_balance_hours: 3 })).toEqual([
      ['2027-10-01', '3 d / 3 h'],
      ['2028-10-01', '20 d'],
    ]);
  });

  it('let any rest expire like a grant on the effective date', () => {
    expect(summarizeParts({ opening_balance_days: 45 })).toEqual([
      ['2027-10-01', '20 d'],
      ['2028-10-01', '20 d'],
      ['2029-01-01', '5 d'],
    ]);
  });

  it('skip a grant that expires on the effective date', () => {
    expect(summarizeParts({ effective_from: '2026-10-01', opening_balance_days: 25 })).toEqual([
      ['2027-10-01', '20 d'],
      ['2028-10-01', '5 d'],
    ]);
  });

  it('are one part under a scheme with no rows', () => {
    expect(summarizeParts({ ...EMPTY_SCHEME, opening_balance_days: 30 })).toEqual([
      ['2029-01-01', '30 d'],
    ]);
  });

  it('expire on the common date when grants do', () => {
    const fields = { ...PUBLIC_SERVANT, effective_from: '2026-06-01', opening_balance_days: 26 };
    expect(summarizeParts(fields)).toEqual([
      ['2027-01-01', '6 d'],
      ['2028-01-01', '20 d'],
    ]);
  });
});

describe('an opening balance', () => {
  it('reads a fraction of a day as time', () => {
    expect(formatBalance(replayOpening({ opening_balance_days: 12.375 }))).toBe('12 d / 3 h');
  });

  it('carries full days of hours into days', () => {
    const ledger = replayOpening({ opening_balance_days: 1.5, opening_balance_hours: 17.25 });
    expect(formatBalance(ledger)).toBe('3.5 d / 1 h 15 min');
  });

  it('is added to a grant on the same date', () => {
    const ledger = replayOpening({ effective_from: '2026-10-01', opening_balance_days: 7 });
    expect(formatBalance(ledger)).toBe('27 d');
  });

  it('is one event, however many parts it has', () => {
    const ledger = replayOpening({ opening_balance_days: 45 });
    expect(summarizeEvents(ledger, 'opening_balance')).toEqual([['2027-01-01', '45 d']]);
  });

  it('is no event when it is 0', () => {
    expect(summarizeEvents(replayOpening({}), 'opening_balance')).toEqual([]);
  });

  it('is all that a new job starts with', () => {
    const rules = [{}, { hire_date: '2026-11-01', opening_balance_days: 2 }];
    expect(formatBalance(replayRecords('2026-11-01', { rules }))).toBe('2 d');
  });
});
