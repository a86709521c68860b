import { describe, expect, it } from 'vitest';
import { validateRuleSets } from '#src/domain/index.js';
import { buildRuleSet, buildScheme, PUBLIC_SERVANT } from './builders.js';

const validateRules = (...rules) =>
  validateRuleSets(rules.map((fields) => buildRuleSet({ id: undefined, ...fields })));

describe('validateRuleSets', () => {
  it('accepts a revision followed by a new job with an opening balance', () => {
    const newJob = { ...PUBLIC_SERVANT, opening_balance_days: 2.375 };
    expect(validateRules({}, { effective_from: '2025-01-01' }, newJob)).toBeNull();
  });

  it('refuses a duplicate effective date', () => {
    expect(validateRules({}, { daily_hours: 6 })).toEqual({
      code: 'date_conflict',
      field: 'rule_sets.1.effective_from',
      reason: 'duplicate_effective_from',
    });
  });

  it('refuses a duplicate id', () => {
    expect(validateRules({ id: 'same' }, { id: 'same', effective_from: '2025-01-01' })).toEqual({
      code: 'id_conflict',
      field: 'rule_sets.1.id',
      reason: 'duplicate_id',
    });
  });

  it('refuses an effective date before the hire date', () => {
    expect(validateRules({ effective_from: '2024-09-30' })).toMatchObject({
      code: 'effective_before_hire',
      field: 'rule_sets.0.effective_from',
    });
  });

  it.each([18, 12])('refuses a row of %i months after one of 18', (months) => {
    const rows = [6, 18, months].map((count) => ({ months_after_hire: count, days: 10 }));
    expect(validateRules({ grant_scheme: 'custom', custom_grants: rows })).toMatchObject({
      code: 'grant_months_not_rising',
      field: 'rule_sets.0.custom_grants.2.months_after_hire',
    });
  });

  it.each(['opening_balance_days', 'opening_balance_hours'])(
    'refuses %s on a revision',
    (field) => {
      expect(validateRules({}, { effective_from: '2025-01-01', [field]: 1 })).toMatchObject({
        code: 'opening_balance_not_allowed',
        field: `rule_sets.1.${field}`,
      });
    },
  );

  it('names a RuleSet by its index in the request, not by date', () => {
    const revision = { effective_from: '2025-01-01', opening_balance_days: 1 };
    expect(validateRules(revision, {}).field).toBe('rule_sets.0.opening_balance_days');
  });

  it('refuses 02-29 as the common date', () => {
    expect(validateRules({ common_grant_date: '02-29' })).toEqual({
      code: 'invalid_request',
      field: 'rule_sets.0.common_grant_date',
      reason: 'common_date_leap_day',
    });
  });

  it.each([
    ['opening_balance_days', { opening_balance_days: 1.0005 }],
    ['custom_grants.1.days', buildScheme({ 6: 10, 18: 10.1234 })],
  ])('refuses more than three decimals in %s', (field, fields) => {
    expect(validateRules(fields)).toEqual({
      code: 'invalid_request',
      field: `rule_sets.0.${field}`,
      reason: 'too_many_decimals',
    });
  });
});
