import { applyPreset } from '../presets';
import { mergeRuleSets, removeRuleSet } from '../ruleSetList';
import { createRuleSet } from './builders';

const fromHire = createRuleSet();
const fromBalance = createRuleSet({ effective_from: '2026-01-01', opening_balance_days: 8 });
const revision = createRuleSet({ id: 'revision', effective_from: '2026-07-01', daily_hours: 6 });
const nextJob = createRuleSet({ id: 'nextJob', hire_date: '2027-01-01' });

const correctHireDate = (ruleSets) =>
  mergeRuleSets(ruleSets, [{ ...revision, hire_date: '2024-04-01' }]);

describe('correcting a hire date', () => {
  test('changes that employment only', () => {
    const ruleSets = correctHireDate([fromHire, revision, nextJob]);

    expect(ruleSets.map((ruleSet) => ruleSet.hire_date)).toEqual([
      '2024-04-01',
      '2024-04-01',
      '2027-01-01',
    ]);
  });

  test('moves the start of rules that count from the hire date', () => {
    expect(correctHireDate([fromHire, revision])[0].effective_from).toBe('2024-04-01');
  });

  test('leaves an opening balance on its date', () => {
    expect(correctHireDate([fromBalance, revision])[0].effective_from).toBe('2026-01-01');
  });

  test("updates a public servant's first grant", () => {
    const [first] = correctHireDate([applyPreset('publicServant', fromHire), revision]);

    expect(first.custom_grants[0].days).toBe(15);
  });
});

describe('removing a RuleSet', () => {
  test('a revision leaves the others unchanged', () => {
    expect(removeRuleSet([fromBalance, revision], 'revision')).toEqual([fromBalance]);
  });

  test('the first hands its start and opening balance to the second', () => {
    expect(removeRuleSet([fromBalance, revision], 'first')).toEqual([
      { ...revision, effective_from: '2026-01-01', opening_balance_days: 8 },
    ]);
  });

  test('an opening balance never passes to another employment', () => {
    expect(removeRuleSet([fromBalance, nextJob], 'first')).toEqual([nextJob]);
  });
});
