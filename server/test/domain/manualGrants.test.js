import { describe, expect, it } from 'vitest';
import {
  assignEmploymentIds,
  buildLedger,
  checkManualGrant,
  findGrant,
  listEvents,
} from '#src/domain/index.js';
import {
  buildHistory,
  buildManualGrant,
  buildRuleSet,
  buildScheme,
  createIdSequence,
  EMPTY_SCHEME,
  formatBalance,
  replayRecords,
  summarizeGrants,
  UPDATED_AT,
} from './builders.js';

const TODAY = '2026-12-01';
const override = buildManualGrant('2026-04-01', 15, 'job-1:2');
const extraGrant = buildManualGrant('2026-05-01', 2);

/** Saves `rules` over the default RuleSet. */
function editRules(manualGrant, rules) {
  const history = buildHistory({ manualGrants: [manualGrant] });
  const submitted = rules.map(buildRuleSet);
  const ruleSets = assignEmploymentIds(history.ruleSets, submitted, createIdSequence('new'));
  return { ...history, ruleSets };
}

const replayRuleEdit = (manualGrant, rules) => buildLedger(editRules(manualGrant, rules), TODAY);

describe('an override', () => {
  it('counts instead of the automatic grant', () => {
    expect(formatBalance(replayRecords(TODAY, { manualGrants: [override] }))).toBe('25 d');
  });

  it('names the grant that it replaces', () => {
    const ledger = replayRecords(TODAY, { manualGrants: [{ ...override, note: 'Payslip' }] });
    expect(findGrant(ledger, override.id)).toMatchObject({
      source: 'manual',
      note: 'Payslip',
      replaces: { id: 'job-1:2', days: 11 },
      updated_at: UPDATED_AT,
    });
  });

  it.each([
    ['a corrected hire date', [{ id: 'rules-2024-10-01', hire_date: '2024-11-01' }], '2026-05-01'],
    [
      'a corrected hire date without ids',
      [{ id: undefined, hire_date: '2024-11-01' }],
      '2026-05-01',
    ],
    ['a new common date', [{ common_grant_date: '01-01' }], '2026-01-01'],
    ['a replaced first RuleSet', [{ effective_from: '2025-06-01' }], '2026-04-01'],
    ['an earlier job', [{ hire_date: '2020-04-01' }, {}], '2026-04-01'],
    ['a scheme that delays it by decades', [buildScheme({ 6: 10, 246: 20 })], '2045-04-01'],
  ])('follows its grant through %s', (_, rules, expectedDate) => {
    expect(findGrant(replayRuleEdit(override, rules), override.id)).toMatchObject({
      date: expectedDate,
      remaining_days: 15,
      replaces: { id: 'job-1:2' },
    });
  });

  it('counts towards nothing once an opening balance stands for its grant', () => {
    const rules = [{ effective_from: '2026-06-01', opening_balance_days: 4 }];
    expect(formatBalance(replayRuleEdit(override, rules))).toBe('4 d');
  });
});

describe('an override whose grant no longer exists', () => {
  const earlierJobChange = [{}, { hire_date: '2026-03-01' }];

  it('counts on its stored date in its own employment', () => {
    expect(findGrant(replayRuleEdit(override, [EMPTY_SCHEME]), override.id)).toMatchObject({
      date: '2026-04-01',
      expires_on: '2028-04-01',
      remaining_days: 15,
      replaces: null,
    });
  });

  it('adds nothing to another employment', () => {
    expect(formatBalance(replayRuleEdit(override, earlierJobChange))).toBe('10 d');
  });

  it('stays listed without an expiry in another employment', () => {
    expect(findGrant(replayRuleEdit(override, earlierJobChange), override.id)).toMatchObject({
      days: 15,
      expires_on: null,
      remaining_days: 0,
    });
  });

  it('becomes an extra grant of the other employment when it is saved again', () => {
    const history = editRules(override, earlierJobChange);
    expect(checkManualGrant({ history, grant: override })).toEqual({
      refusal: null,
      replacesGrantId: null,
    });
  });
});

describe('an extra grant', () => {
  it('adds to the automatic grants', () => {
    expect(formatBalance(replayRecords(TODAY, { manualGrants: [extraGrant] }))).toBe('23 d');
  });

  it('stays extra when a rule edit moves an automatic grant onto its date', () => {
    expect(summarizeGrants(replayRuleEdit(extraGrant, [{ hire_date: '2024-11-01' }]), 3)).toEqual([
      ['2025-05-01', 10],
      ['2026-05-01', 11],
      ['2026-05-01', 2],
    ]);
  });

  it('is listed and counts towards nothing when a rule edit leaves it before the rules', () => {
    const ledger = replayRuleEdit(extraGrant, [{ effective_from: '2026-06-01' }]);
    expect(listEvents(ledger).events).toMatchObject([
      { amount: null, balance_after: { days: 0 }, grant: { days: 2, expires_on: null } },
    ]);
  });
});

describe('checkManualGrant', () => {
  const checkGrant = (grant, records) =>
    checkManualGrant({ history: buildHistory(records), grant });
  const storedGrants = { manualGrants: [override, extraGrant] };

  it.each([
    ['a new grant on an automatic date', buildManualGrant('2025-04-01', 0), 'job-1:1'],
    ['a new grant on a distant automatic date', buildManualGrant('2035-04-01', 0), 'job-1:11'],
    ['a new grant on another date', buildManualGrant('2025-04-02', 1), null],
    ['an override with other days', { ...override, days: 3 }, 'job-1:2'],
    ['an override moved off its date', { ...override, date: '2026-04-02' }, null],
    ['an override moved to another automatic date', { ...override, date: '2027-04-01' }, 'job-1:3'],
    ['an extra grant moved to an automatic date', { ...extraGrant, date: '2025-04-01' }, 'job-1:1'],
  ])('decides what %s replaces', (_, grant, replacesGrantId) => {
    expect(checkGrant(grant, storedGrants)).toEqual({ refusal: null, replacesGrantId });
  });

  it('keeps a grant extra when its days change on a date that became automatic', () => {
    const records = { rules: [{ hire_date: '2024-11-01' }], manualGrants: [extraGrant] };
    expect(checkGrant({ ...extraGrant, days: 3 }, records)).toEqual({
      refusal: null,
      replacesGrantId: null,
    });
  });

  it('refuses a second manual grant on a date', () => {
    expect(checkGrant({ ...extraGrant, id: 'other' }, storedGrants).refusal).toEqual({
      code: 'date_conflict',
      date: '2026-05-01',
      reason: 'date_has_grant',
      messageValues: { conflictingGrantId: 'manual-2026-05-01' },
    });
  });

  it('refuses a grant on the date to which an override has moved', () => {
    const records = { rules: [{ hire_date: '2024-11-01' }], manualGrants: [override] };
    expect(checkGrant(extraGrant, records).refusal.code).toBe('date_conflict');
  });

  it('accepts a grant on the date that an override has left', () => {
    const records = { rules: [{ hire_date: '2024-11-01' }], manualGrants: [override] };
    expect(checkGrant({ id: 'other', date: '2026-04-01', days: 1 }, records).refusal).toBeNull();
  });

  it('refuses a new grant before the first RuleSet', () => {
    expect(checkGrant(buildManualGrant('2024-09-30', 1)).refusal).toMatchObject({
      code: 'date_before_rules',
      messageValues: { rulesStartDate: '2024-10-01' },
    });
  });

  it('accepts a change to a grant that a rule edit left before the first RuleSet', () => {
    const records = { rules: [{ effective_from: '2026-06-01' }], manualGrants: [extraGrant] };
    expect(checkGrant({ ...extraGrant, days: 3 }, records).refusal).toBeNull();
  });

  it('refuses more than three decimals', () => {
    expect(checkGrant({ ...extraGrant, days: 1.2345 }).refusal).toMatchObject({
      code: 'invalid_request',
      field: 'days',
      reason: 'too_many_decimals',
    });
  });
});
