import { isZeroAmount } from '../../utils/amounts';
import { getLastUsableDate } from '../../utils/dates';

const POSITIVE_AMOUNT_STYLE = { sign: '+', valueColor: 'success' };
const BALANCE_CHANGES = {
  grant: POSITIVE_AMOUNT_STYLE,
  opening_balance: POSITIVE_AMOUNT_STYLE,
  expiry: { sign: '−', valueColor: 'danger' },
  entry: { sign: '−' },
};

/** Returns the `value` and `valueColor` of an event's row: its signed amount, or a dash. */
export function describeBalanceChange({ type, amount }, { formatAmount }) {
  const change = BALANCE_CHANGES[type];
  if (!change || !amount) return { value: '–', valueColor: 'textSecondary' };
  if (isZeroAmount(amount)) return { value: formatAmount(amount) };
  return { value: change.sign + formatAmount(amount), valueColor: change.valueColor };
}

function describeGrant({ grant }, { t, formatDate, formatDays }) {
  const title = t(`events.grant.titles.${grant.source}`);
  if (!grant.expires_on) {
    return { icon: 'warning', tone: 'warning', title, detail: t('events.notCounted') };
  }
  const detail = grant.replaces
    ? t('events.grant.replaces', { amount: formatDays(grant.replaces.days) })
    : t('events.grant.useBy', { date: formatDate(getLastUsableDate(grant.expires_on)) });
  return { icon: 'add-circle', tone: 'success', title, detail };
}

function describeExpiry({ source, reason }, { t, formatDate, isUpcoming }) {
  const title = isUpcoming ? t('events.expiry.upcomingTitle') : t('events.expiry.title');
  const sourceName = t(`events.expiry.sources.${source.kind}`, { date: formatDate(source.date) });
  const detail =
    reason === 'job_change' ? t('events.expiry.jobChange', { sourceName }) : sourceName;
  return { icon: 'hourglass', tone: 'danger', title, detail };
}

function describeCarryover({ amount }, { t, formatAmount, isUpcoming }) {
  const values = { amount: formatAmount(amount, 'inline') };
  const title = isUpcoming
    ? t('events.carryover.upcomingTitle', values)
    : t('events.carryover.title', values);
  return { icon: 'arrow-redo', tone: 'accent', title };
}

function describeOpeningBalance(_event, { t }) {
  return { icon: 'flag', tone: 'success', title: t('events.openingBalance') };
}

function describeRuleChange(event, { t }) {
  const title = event.is_job_change ? t('events.jobChange') : t('events.ruleChange');
  return { icon: 'document-text', tone: 'accent', title };
}

const EVENT_DESCRIBERS = {
  grant: describeGrant,
  expiry: describeExpiry,
  carryover: describeCarryover,
  opening_balance: describeOpeningBalance,
  rule_change: describeRuleChange,
};

/**
 * Returns the `icon`, `tone`, `title` and optional `detail` of any event but an entry.
 * @param {object} context The formatters, `t` and `isUpcoming`.
 */
export function describeEvent(event, context) {
  return EVENT_DESCRIBERS[event.type](event, context);
}
