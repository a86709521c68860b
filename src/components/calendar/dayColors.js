import { ENTRY_TYPE_STYLES } from '../../constants/entryTypes';
import { getWeekday } from '../../utils/dates';

const WEEKEND_TONES = { 0: 'sunday', 6: 'saturday' };

/** Returns the name of the tone of Saturday or Sunday, and undefined for other weekdays. */
export function getWeekendTone(weekday) {
  return WEEKEND_TONES[weekday];
}

/** Returns `{ fill, text, outline }` for an entry type. Only paid leave has a solid fill. */
export function getEntryColors(type, { tones }) {
  const { fill, onFill, tint, text, graphic } = tones[ENTRY_TYPE_STYLES[type].tone];
  return type === 'paid'
    ? { fill, text: onFill, outline: graphic }
    : { fill: tint, text, outline: graphic };
}

function getDateTextColor({ date, holiday, isWorkday }, { colors, tones }) {
  const tone = holiday ? 'sunday' : getWeekendTone(getWeekday(date));
  if (tone) return tones[tone].text;
  return isWorkday ? colors.text : colors.textMuted;
}

/** Returns `{ fill?, text, outline? }` for a whole day cell. Halves are filled separately. */
export function getDayColors(marking, theme) {
  const [entry] = marking.entries;
  const text = getDateTextColor(marking, theme);

  if (entry) {
    const { outline, ...fullDayColors } = getEntryColors(entry.type, theme);
    return entry.unit === 'full' ? fullDayColors : { text, outline };
  }
  if (marking.holiday) return { fill: theme.tones.sunday.tint, text };
  if (marking.isToday) return { fill: theme.colors.accentTint, text: theme.colors.accent };
  return { text };
}
