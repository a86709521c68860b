import { readFileSync } from 'node:fs';
import { createInstance } from 'i18next';

/** The supported locales; the first is the default. */
export const LOCALES = ['en', 'ja'];

const DATE_FORMATS = {
  en: new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' }),
  ja: new Intl.DateTimeFormat('ja-JP', { dateStyle: 'long', timeZone: 'UTC' }),
};

const DAY_OPTIONS = { month: 'long', day: 'numeric', timeZone: 'UTC' };
const DAY_FORMATS = {
  en: new Intl.DateTimeFormat('en-GB', { ...DAY_OPTIONS, weekday: 'long' }),
  ja: new Intl.DateTimeFormat('ja-JP', { ...DAY_OPTIONS, weekday: 'short' }),
};

function readResource(locale) {
  const text = readFileSync(new URL(`locales/${locale}.json`, import.meta.url), 'utf8');
  return [locale, { translation: JSON.parse(text) }];
}

function formatAmount({ days, hours, minutes }, locale) {
  const t = getTranslator(locale);
  const time = [
    hours > 0 && t('amount.hours', { hours }),
    minutes > 0 && t('amount.minutes', { minutes }),
  ]
    .filter(Boolean)
    .join(t('amount.timeSeparator'));
  if (time === '') return t('amount.days', { days });
  return days === 0 ? time : t('amount.daysAndTime', { days, time });
}

const i18n = createInstance();
await i18n.init({
  resources: Object.fromEntries(LOCALES.map(readResource)),
  fallbackLng: LOCALES[0],
  interpolation: { escapeValue: false },
});
i18n.services.formatter.add('date', (date, locale) => DATE_FORMATS[locale].format(new Date(date)));
i18n.services.formatter.add('day', (date, locale) => DAY_FORMATS[locale].format(new Date(date)));
i18n.services.formatter.add('amount', formatAmount);

/**
 * Returns the translation function of a locale. Texts format a `YYYY-MM-DD` value with
 * `{{value, date}}`, or with `{{value, day}}` for its weekday in place of its year, and a
 * `{days, hours, minutes}` value with `{{value, amount}}`.
 */
export function getTranslator(locale) {
  return i18n.getFixedT(locale);
}
