// English names that do not fit two lines of a day cell. The spoken label has the full name.
const SHORT_HOLIDAY_NAMES = {
  'Autumnal Equinox Day': 'Autumn Equinox',
  'Constitution Memorial Day': 'Constitu-tion Day',
  'Health and Sports Day': 'Sports Day',
  'Labor Thanksgiving Day': 'Thanks-giving',
  'National Foundation Day': 'Founda-tion Day',
  'Respect for the Aged Day': 'Respect for Aged',
  'Substitute Holiday': 'Subst. Holiday',
  'Vernal Equinox Day': 'Vernal Equinox',
};

function listEntryPhrases(entry, t, { formatAmount, formatEntryType, formatEntryUnit }) {
  const amount = entry.shortfall && formatAmount(entry.shortfall, 'inline');
  return [
    formatEntryType(entry.type).toLowerCase(),
    entry.unit === 'full' ? formatEntryUnit(entry).toLowerCase() : formatEntryUnit(entry),
    amount && t('entries.shortfall.message', { amount }),
  ];
}

/** Returns the spoken label of a date: "Thursday 6 May, paid leave, full day, has a note". */
export function formatDayLabel(marking, t, formatters) {
  const { date, isToday, holiday, entries, grantedDays, expiringAmounts, note } = marking;
  const { formatAmount, formatDate, formatDays, formatHolidayName } = formatters;
  const phrases = [
    formatDate(date, 'spoken'),
    isToday && t('calendar.spoken.today'),
    holiday && formatHolidayName(holiday),
    ...entries.flatMap((entry) => listEntryPhrases(entry, t, formatters)),
    grantedDays > 0 && t('calendar.spoken.grant', { amount: formatDays(grantedDays) }),
    ...expiringAmounts.map((amount) =>
      t('calendar.spoken.expiry', { amount: formatAmount(amount, 'inline') }),
    ),
    note && t('calendar.spoken.note'),
  ];
  return phrases.filter(Boolean).join(', ');
}

/** Returns the captions of a date's only entry. Part of a day of paid leave needs only its unit. */
export function listEntryCaptions({ type, unit, hours }, t, { formatHours }) {
  const typeCaption = t(`calendar.cell.types.${type}`);
  if (unit === 'full') return [typeCaption];
  if (type === 'paid') return [hours ? formatHours(hours) : t(`calendar.cell.paidHalves.${unit}`)];
  return [typeCaption, hours ? formatHours(hours) : t(`calendar.cell.halves.${unit}`)];
}

/** Returns the captions below a date's number, most important first. */
export function listDayCaptions(marking, t, formatters) {
  const { isToday, holiday, entries, grantedDays, expiringAmounts } = marking;
  const holidayName = holiday && formatters.formatHolidayName(holiday);
  const holidayCaption = SHORT_HOLIDAY_NAMES[holidayName] ?? holidayName;
  // The name may need both lines, and the outline and the badge already show the rest.
  if (holiday && entries.length === 0) return [holidayCaption];

  return [
    ...entries.flatMap((entry) => listEntryCaptions(entry, t, formatters)),
    holidayCaption,
    isToday && t('calendar.today'),
    grantedDays > 0 && `+${formatters.formatDays(grantedDays)}`,
    expiringAmounts.length > 0 && t('calendar.cell.expiry'),
  ].filter(Boolean);
}
