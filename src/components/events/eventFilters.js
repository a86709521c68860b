/** The `EventType` values that each filter shows, in display order. `all` sends no types. */
export const EVENT_FILTERS = {
  all: undefined,
  entries: ['entry'],
  grants: ['grant', 'opening_balance'],
  expiries: ['expiry'],
  carryovers: ['carryover'],
  ruleChanges: ['rule_change'],
};
