import moment from 'moment';
import 'moment/locale/ja';

import { getMonth, getYear, parseDate } from './dates';

// Importing a locale also makes it moment's default.
moment.locale('en');

const DATE_STYLES = {
  full: { en: 'ddd, D MMM YYYY', ja: 'YYYY年M月D日(ddd)' },
  weekdayDate: { en: 'ddd D MMM YYYY', ja: 'YYYY年M月D日(ddd)' },
  date: { en: 'D MMM YYYY', ja: 'YYYY年M月D日' },
  weekdayMonthDay: { en: 'ddd D MMM', ja: 'M月D日(ddd)' },
  monthDay: { en: 'D MMM', ja: 'M月D日' },
  spoken: { en: 'dddd D MMMM', ja: 'M月D日 dddd' },
  yearMonth: { en: 'MMMM YYYY', ja: 'YYYY年M月' },
  shortYearMonth: { en: 'MMM YYYY', ja: 'YYYY年M月' },
  year: { en: 'YYYY', ja: 'YYYY年' },
  month: { en: 'MMMM', ja: 'M月' },
  shortMonth: { en: 'MMM', ja: 'M月' },
  day: { en: 'D', ja: 'D日' },
};

const RANGE_SEPARATORS = { en: ' – ', ja: '〜' };

/** Creates the date formatters for `language`. */
export function createDateFormatters(language) {
  const localeData = moment.localeData(language);

  /** @param {keyof typeof DATE_STYLES} [style] */
  function formatDate(dateOrMonth, style = 'date') {
    return parseDate(dateOrMonth).locale(language).format(DATE_STYLES[style][language]);
  }

  /** English states the part that both ends share at the end, and Japanese at the start. */
  function formatRange(start, end, longStyle, shortStyle) {
    const [startStyle, endStyle] =
      language === 'ja' ? [longStyle, shortStyle] : [shortStyle, longStyle];
    return formatDate(start, startStyle) + RANGE_SEPARATORS[language] + formatDate(end, endStyle);
  }

  /** "17 – 25 Jul", or with the style `date`, "17 – 25 Jul 2027". */
  function formatDateRange(startDate, endDate, style = 'monthDay') {
    if (startDate === endDate) return formatDate(startDate, style);
    if (getMonth(startDate) === getMonth(endDate)) {
      return formatRange(startDate, endDate, style, 'day');
    }
    const isSameYear = getYear(startDate) === getYear(endDate);
    return formatRange(startDate, endDate, style, isSameYear ? 'monthDay' : style);
  }

  /** "Apr – May 2027" or "Oct 2026 – Sep 2027", from dates or months. */
  function formatMonthRange(start, end) {
    if (getMonth(start) === getMonth(end)) return formatDate(start, 'shortYearMonth');
    const isSameYear = getYear(start) === getYear(end);
    return formatRange(start, end, 'shortYearMonth', isSameYear ? 'shortMonth' : 'shortYearMonth');
  }

  /** "O" or "10", for the axis of a chart. */
  function formatNarrowMonth(month) {
    return language === 'ja' ? parseDate(month).format('M') : formatDate(month, 'month')[0];
  }

  /**
   * @param {number} weekday 0 is Sunday.
   * @param {'long' | 'short' | 'narrow'} [width]
   */
  function formatWeekday(weekday, width = 'short') {
    if (width === 'long') return localeData.weekdays()[weekday];
    const shortName = localeData.weekdaysShort()[weekday];
    return width === 'narrow' ? shortName[0] : shortName;
  }

  return { formatDate, formatDateRange, formatMonthRange, formatNarrowMonth, formatWeekday };
}
