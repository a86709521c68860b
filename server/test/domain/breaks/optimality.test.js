import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { planBreaks } from '#src/domain/index.js';
import { smallScenario } from './arbitraries.js';
import { listOptimalPlans } from './bruteForce.js';
import { buildRequest, countDaysOff, planScenario } from './scenarios.js';

describe('the plan for 2027', () => {
  it.each([
    [5, 3, 23],
    [10, 3, 43],
    [20, 3, 74],
    [5, 9, 18],
    [10, 9, 29],
    [20, 9, 50],
  ])(
    'turns %i days into breaks of at least %i days with %i days off',
    (maxLeaveDays, minBreakDays, expectedDaysOff) => {
      expect(countDaysOff(planScenario({ maxLeaveDays, minBreakDays }))).toBe(expectedDaysOff);
    },
  );
});

describe('the plan for a small calendar', () => {
  it('is one of the optimal plans that brute force finds', () => {
    fc.assert(
      fc.property(smallScenario, (scenario) => {
        const request = buildRequest(scenario);

        const breaks = planBreaks(request).breaks.map(({ expires_on, ...fields }) => fields);

        expect(listOptimalPlans(request)).toContainEqual(breaks);
      }),
      { seed: 20270101, numRuns: 1000 },
    );
  });
});
