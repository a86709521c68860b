import { randomUUID } from 'node:crypto';
import {
  assignEmploymentIds,
  buildLedger,
  getBalance,
  listGrants,
  listWorkdays,
  validateRuleSets,
} from '#src/domain/index.js';
import { assertDateInRange, assertDateWindow, getToday } from './dates.js';
import { HOLIDAY_DATES } from './holidays.js';
import { loadFreshBalance } from './ledger.js';
import { assertNoRefusal, normalizeId, pickFields, prepareUpdate } from './records.js';
import { requestReminderCheck } from './reminders.js';
import { runUserWrite } from './userWrite.js';

const RULE_SET_FIELDS = [
  'id',
  'effective_from',
  'hire_date',
  'daily_hours',
  'round_up_daily_hours',
  'workdays',
  'works_public_holidays',
  'closure_dates',
  'grant_scheme',
  'custom_grants',
  'common_grant_date',
  'expires_on_common_date',
  'expiry_years',
  'hourly_cap_days',
  'mandatory_leave_days',
  'opening_balance_days',
  'opening_balance_hours',
];

function parseRuleSet(input, index, today) {
  assertDateInRange(`rule_sets.${index}.hire_date`, input.hire_date, today);
  assertDateInRange(`rule_sets.${index}.effective_from`, input.effective_from, today);
  return {
    ...pickFields(input, RULE_SET_FIELDS),
    id: input.id && normalizeId(input.id),
    custom_grants: input.custom_grants.map((row) => pickFields(row, ['months_after_hire', 'days'])),
  };
}

/** Validates the submitted RuleSets, and returns them as they would be stored. */
function prepareRuleSets(inputs, storedRuleSets, today) {
  const ruleSets = inputs.map((input, index) => parseRuleSet(input, index, today));
  assertNoRefusal(validateRuleSets(ruleSets));
  return assignEmploymentIds(storedRuleSets, ruleSets, () => randomUUID());
}

function formatRules({ rule_sets, updated_at }) {
  return {
    rule_sets: rule_sets.map((ruleSet) => pickFields(ruleSet, RULE_SET_FIELDS)),
    updated_at,
  };
}

/** Returns `{ rule_sets, updated_at }`. */
export async function getRules({ repositories }, user) {
  return formatRules(await repositories.rules.getRules(user.id));
}

/** Replaces the whole list of RuleSets, and returns `{ rule_sets, updated_at, balance }`. */
export function replaceRules(dependencies, userId, input) {
  return runUserWrite(dependencies, userId, async (context) => {
    const { repositories, now, today } = context;
    const storedRecord = await repositories.rules.getRules(userId);
    const content = { rule_sets: prepareRuleSets(input.rule_sets, storedRecord.rule_sets, today) };
    const rules = prepareUpdate({
      content,
      storedRecord,
      expectedUpdatedAt: input.updated_at,
      now,
    });
    if (rules) {
      await repositories.rules.replaceRules(userId, rules);
      await requestReminderCheck(context);
    }
    return { ...formatRules(rules ?? storedRecord), balance: await loadFreshBalance(context) };
  });
}

/** Returns the balance and grants that the submitted RuleSets would give, and stores nothing. */
export async function previewRules(dependencies, user, input) {
  const today = getToday(dependencies, user);
  const history = await dependencies.repositories.history.getHistory(user.id);
  const ruleSets = prepareRuleSets(input.rule_sets, history.ruleSets, today);
  const ledger = buildLedger({ ...history, ruleSets }, today);
  return { balance: getBalance(ledger), ...listGrants(ledger) };
}

/** Returns `{ dates }`: the working dates of a window under the RuleSets in force. */
export async function getWorkdays({ repositories }, user, { from, to }) {
  assertDateWindow({ from, to });
  const rules = await repositories.rules.getRules(user.id);
  return { dates: listWorkdays(rules.rule_sets, HOLIDAY_DATES, from, to) };
}
