function renderAmount(amount, t) {
  const units = ['days', 'hours', 'minutes'].filter((unit) => amount[unit] > 0);
  return units
    .map((unit) => t(`reminders.amount.${unit}`, { count: amount[unit] }))
    .join(t('reminders.amount.separator'));
}

function renderLeave({ date, leadDays, entries }, t) {
  const type = entries.every((entry) => entry.type === 'planned') ? 'planned' : 'paid';
  const titleKey = { 0: 'today', 1: 'tomorrow' }[leadDays] ?? 'later';
  // Two entries on one date are an AM half and a PM half.
  const { unit, hours, start_time } = entries.length === 1 ? entries[0] : { unit: 'full' };
  return {
    title: t(`reminders.leave.title.${titleKey}`, { type: t(`entryTypes.${type}`), leadDays }),
    body: t(`reminders.leave.body.${unit}`, {
      date,
      startTime: start_time,
      duration: renderAmount({ hours }, t),
    }),
  };
}

function renderExpiry({ date, leadDays, amount }, t) {
  return {
    title: t('reminders.expiry.title', { leadDays }),
    body: t('reminders.expiry.body', { date, amount: renderAmount(amount, t) }),
  };
}

function renderGrant({ days, leadDays }, t) {
  const dayKey = leadDays === 0 ? 'today' : 'yesterday';
  return {
    title: t(`reminders.grant.title.${dayKey}`),
    body: t(`reminders.grant.body.${dayKey}`, { amount: renderAmount({ days }, t) }),
  };
}

const RENDERERS = { leave: renderLeave, expiry: renderExpiry, grant: renderGrant };

/** Returns the `{ title, body }` of a reminder, worded for its due date. */
export function renderReminderText(reminder, t) {
  return RENDERERS[reminder.kind](reminder, t);
}
