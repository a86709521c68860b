import { DEFAULT_FORM_VALUES, toRuleSet } from '../formValues';

/** The default form values for a hire on 2024-10-01, with `overrides`. */
export function createValues(overrides) {
  return { ...DEFAULT_FORM_VALUES, hire_date: '2024-10-01', ...overrides };
}

/** A stored statutory RuleSet that applies from its hire date, with `overrides`. */
export function createRuleSet({ hire_date = '2024-10-01', ...overrides } = {}) {
  return { id: 'first', ...toRuleSet(createValues({ hire_date })), ...overrides };
}
