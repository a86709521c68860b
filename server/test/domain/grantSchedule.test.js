import { describe, expect, it } from 'vitest';
import { findGrant, listGrants } from '#src/domain/index.js';
import {
  buildScheme,
  EMPTY_SCHEME,
  PUBLIC_SERVANT,
  replayRecords,
  summarizeGrants,
} from './builders.js';

const THREE_DAY_WEEK = buildScheme({ 6: 5, 18: 6, 30: 6, 42: 8, 54: 9, 66: 10, 78: 11 });

const replayRules = (...rules) => replayRecords('2027-01-01', { rules });
const listGrantField = (ledger, field) => listGrants(ledger).grants.map((grant) => grant[field]);

describe('schemes', () => {
  it('follows the statutory table and repeats its last row', () => {
    const ledger = replayRules({ hire_date: '2020-10-01' });
    expect(listGrantField(ledger, 'days')).toEqual([10, 11, 12, 14, 16, 18, 20, 20, 20]);
  });

  it('follows a part-time table', () => {
    const ledger = replayRules({ hire_date: '2020-10-01', ...THREE_DAY_WEEK });
    expect(listGrantField(ledger, 'days')).toEqual([5, 6, 6, 8, 9, 10, 11, 11, 11]);
  });

  it('repeats the last custom row every 12 months', () => {
    expect(summarizeGrants(replayRules(buildScheme({ 0: 3, 3: 7 })), 4)).toEqual([
      ['2024-10-01', 3],
      ['2025-01-01', 7],
      ['2026-01-01', 7],
      ['2027-01-01', 7],
    ]);
  });

  it('grants nothing under a custom scheme with no rows', () => {
    expect(summarizeGrants(replayRules(EMPTY_SCHEME))).toEqual([]);
  });

  it('ignores custom rows under the statutory scheme', () => {
    const ledger = replayRules({ ...THREE_DAY_WEEK, grant_scheme: 'statutory' });
    expect(summarizeGrants(ledger, 1)).toEqual([['2025-04-01', 10]]);
  });
});

describe('a revision of the scheme', () => {
  it('continues with the next row of the new scheme', () => {
    expect(
      summarizeGrants(replayRules(THREE_DAY_WEEK, { effective_from: '2026-07-01' }), 3),
    ).toEqual([
      ['2025-04-01', 5],
      ['2026-04-01', 6],
      ['2027-04-01', 12],
    ]);
  });

  it('applies to a grant on its effective date', () => {
    const ledger = replayRules(THREE_DAY_WEEK, { effective_from: '2026-04-01' });
    expect(findGrant(ledger, 'job-1:2')).toMatchObject({ date: '2026-04-01', days: 11 });
  });

  it('reads the interval to the next grant from the new scheme alone', () => {
    const revision = { effective_from: '2025-06-01', ...buildScheme({ 0: 10, 12: 15 }) };
    expect(summarizeGrants(replayRules({}, revision), 2)).toEqual([
      ['2025-04-01', 10],
      ['2026-04-01', 15],
    ]);
  });

  it('makes an overdue grant on its effective date and counts on from there', () => {
    const revision = { effective_from: '2025-02-10', ...buildScheme({ 0: 10, 12: 15 }) };
    expect(summarizeGrants(replayRules({}, revision), 2)).toEqual([
      ['2025-02-10', 10],
      ['2026-02-10', 15],
    ]);
  });

  it('counts from the hire date after a scheme with no rows, and makes up no grant', () => {
    const ledger = replayRules(EMPTY_SCHEME, { effective_from: '2026-07-01' });
    expect(summarizeGrants(ledger, 1)).toEqual([['2027-04-01', 12]]);
  });

  it('keeps ids unique when counting from the hire date repeats a number', () => {
    const ledger = replayRules(
      buildScheme({ 0: 3 }),
      { effective_from: '2024-11-01', ...EMPTY_SCHEME },
      { effective_from: '2025-01-01' },
    );
    expect(listGrantField(ledger, 'id').slice(0, 3)).toEqual(['job-1:1', 'job-1:1:2', 'job-1:2']);
  });
});

describe('a first RuleSet that starts after the hire date', () => {
  it('does not receive earlier grants', () => {
    const ledger = replayRules({ effective_from: '2026-04-02' });
    expect(summarizeGrants(ledger, 1)).toEqual([['2027-04-01', 12]]);
  });

  it('receives a grant on its effective date', () => {
    const ledger = replayRules({ effective_from: '2026-04-01' });
    expect(summarizeGrants(ledger, 1)).toEqual([['2026-04-01', 11]]);
  });

  it('counts as if its common date had always applied', () => {
    const ledger = replayRules({ effective_from: '2026-02-01', common_grant_date: '01-01' });
    expect(summarizeGrants(ledger, 1)).toEqual([['2027-01-01', 12]]);
  });
});

describe('a common grant date', () => {
  it('does not bring a grant forward onto the previous one', () => {
    const ledger = replayRules({ ...buildScheme({ 6: 5, 9: 5 }), common_grant_date: '04-01' });
    expect(summarizeGrants(ledger, 3)).toEqual([
      ['2025-04-01', 5],
      ['2025-07-01', 5],
      ['2026-04-01', 5],
    ]);
  });
});

describe('the list of automatic grants', () => {
  const ledger = replayRecords('2026-04-01');

  it('runs through three years after today', () => {
    expect(listGrantField(ledger, 'date').at(-1)).toBe('2029-04-01');
  });

  it('marks grants after today as planned', () => {
    expect(listGrantField(ledger, 'source')).toEqual([
      'auto',
      'auto',
      'planned',
      'planned',
      'planned',
    ]);
  });

  it('describes a grant in full', () => {
    expect(findGrant(ledger, 'job-1:1')).toEqual({
      id: 'job-1:1',
      date: '2025-04-01',
      days: 10,
      source: 'auto',
      expires_on: '2027-04-01',
      remaining_days: 10,
      remaining: { days: 10, hours: 0, minutes: 0 },
      note: null,
      replaces: null,
      updated_at: null,
    });
  });

  it('has no grant for an unknown id', () => {
    expect(findGrant(ledger, 'job-2:1')).toBeNull();
  });

  it('numbers each employment from 1', () => {
    const ids = listGrantField(replayRules({}, { hire_date: '2026-04-01' }), 'id');
    expect(ids.slice(0, 3)).toEqual(['job-1:1', 'job-2:1', 'job-2:2']);
  });
});

describe('expires_on', () => {
  it('uses the expiry_years in force on the grant date', () => {
    const ledger = replayRules({}, { effective_from: '2025-06-01', expiry_years: 5 });
    expect(listGrantField(ledger, 'expires_on').slice(0, 2)).toEqual(['2027-04-01', '2031-04-01']);
  });

  it('moves back to the common date with expires_on_common_date', () => {
    expect(findGrant(replayRules(PUBLIC_SERVANT), 'job-1:1').expires_on).toBe('2027-01-01');
  });

  it('ignores the common date without expires_on_common_date', () => {
    const ledger = replayRules({ ...PUBLIC_SERVANT, expires_on_common_date: false });
    expect(findGrant(ledger, 'job-1:1').expires_on).toBe('2027-04-01');
  });

  it('ignores expires_on_common_date without a common date', () => {
    const ledger = replayRules({ expires_on_common_date: true });
    expect(findGrant(ledger, 'job-1:1').expires_on).toBe('2027-04-01');
  });

  it('is the end of the employment when that is sooner', () => {
    const ledger = replayRules(PUBLIC_SERVANT, { hire_date: '2026-07-01' });
    expect(findGrant(ledger, 'job-1:1').expires_on).toBe('2026-07-01');
  });
});
