/** Returns the `icon`, `tone`, `title` and `subtitle` of the row for a Period. */
export function describePeriod({ type, from, to }, t, { formatDate, formatDateRange }) {
  const endText = t('breaks.period.until', { date: formatDate(to) });
  return {
    year: { icon: 'calendar', title: t('breaks.period.year'), subtitle: endText },
    expiry: {
      icon: 'hourglass',
      tone: 'warning',
      title: endText,
      subtitle: t('breaks.period.expiryHint'),
    },
    custom: {
      icon: 'options',
      title: t('breaks.period.custom'),
      subtitle: formatDateRange(from, to, 'date'),
    },
  }[type];
}
