/** The first element of each resource's query keys. */
export const ROOT_KEYS = {
  account: ['account'],
  balance: ['balance'],
  balanceBreakdown: ['balanceBreakdown'],
  breaks: ['breaks'],
  capabilities: ['capabilities'],
  entries: ['entries'],
  events: ['events'],
  googleConnection: ['googleConnection'],
  grants: ['grants'],
  holidays: ['holidays'],
  notes: ['notes'],
  rules: ['rules'],
  rulesPreview: ['rulesPreview'],
  settings: ['settings'],
  stats: ['stats'],
  timeZones: ['timeZones'],
  unconfirmedPurchase: ['unconfirmedPurchase'],
  workdays: ['workdays'],
};

/** What the server derives from rules, grants and entries, apart from the balance itself. */
export const LEDGER_KEYS = [
  ROOT_KEYS.balanceBreakdown,
  ROOT_KEYS.breaks,
  ROOT_KEYS.entries,
  ROOT_KEYS.events,
  ROOT_KEYS.grants,
  ROOT_KEYS.rulesPreview,
  ROOT_KEYS.stats,
];
