import { describe, expect, it } from 'vitest';
import { assignEmploymentIds } from '#src/domain/index.js';
import { buildHistory, buildRuleSet, createIdSequence } from './builders.js';

const firstJob = { id: 'first', hire_date: '2015-04-01' };
const revision = { id: 'revision', hire_date: '2015-04-01', effective_from: '2018-01-01' };
const secondJob = { id: 'second', hire_date: '2022-07-01' };
const { ruleSets: storedRuleSets } = buildHistory({ rules: [firstJob, revision, secondJob] });

function assignIds(rules) {
  const submitted = rules.map((fields) => buildRuleSet({ id: undefined, ...fields }));
  return assignEmploymentIds(storedRuleSets, submitted, createIdSequence('new'));
}

const listEmploymentIds = (rules) => assignIds(rules).map((ruleSet) => ruleSet.employment_id);

describe('employment ids', () => {
  it('stay when nothing changes', () => {
    expect(listEmploymentIds([firstJob, revision, secondJob])).toEqual(['job-1', 'job-1', 'job-2']);
  });

  it('follow the RuleSet id before the hire date', () => {
    expect(listEmploymentIds([{ ...secondJob, hire_date: '2015-04-01' }])).toEqual(['job-2']);
  });

  it("stay when an employment's first RuleSet is deleted", () => {
    expect(listEmploymentIds([revision, secondJob])).toEqual(['job-1', 'job-2']);
  });

  it("stay when a RuleSet is inserted before an employment's first", () => {
    const rules = [{ hire_date: '2022-07-01' }, { ...secondJob, effective_from: '2023-01-01' }];
    expect(listEmploymentIds(rules)).toEqual(['job-2', 'job-2']);
  });

  it('follow the hire date when the RuleSets have no ids', () => {
    const rules = ['2010-04-01', '2015-04-01', '2022-07-01'].map((date) => ({ hire_date: date }));
    expect(listEmploymentIds(rules)).toEqual(['new-1', 'job-1', 'job-2']);
  });

  it('follow the order when neither ids nor hire dates match', () => {
    const rules = [{ hire_date: '2015-05-01' }, { hire_date: '2022-08-01' }];
    expect(listEmploymentIds(rules)).toEqual(['job-1', 'job-2']);
  });

  it('do not pass from a deleted first job to an added last one', () => {
    expect(listEmploymentIds([secondJob, { hire_date: '2026-01-01' }])).toEqual(['job-2', 'new-1']);
  });

  it('stay with the earlier part when a revision becomes a job change', () => {
    const rules = [firstJob, { ...revision, hire_date: '2018-01-01' }, secondJob];
    expect(listEmploymentIds(rules)).toEqual(['job-1', 'new-1', 'job-2']);
  });
});

describe('RuleSet ids', () => {
  const listIds = (rules) => assignIds(rules).map((ruleSet) => ruleSet.id);

  it('are returned by effective date', () => {
    expect(listIds([secondJob, firstJob])).toEqual(['first', 'second']);
  });

  it('default to the stored id of the same effective date', () => {
    expect(listIds([{ hire_date: '2022-07-01' }])).toEqual(['second']);
  });

  it('are new when another submitted RuleSet has that stored id', () => {
    const rules = [{ hire_date: '2022-07-01' }, { ...secondJob, effective_from: '2023-01-01' }];
    expect(listIds(rules)).toEqual(['new-1', 'second']);
  });
});
