import { i18n } from '../../locales/i18n';
import { createLeaveFormatters } from '../leaveFormatters';

const english = createLeaveFormatters(i18n.getFixedT('en'), 'en');
const japanese = createLeaveFormatters(i18n.getFixedT('ja'), 'ja');

test.each([
  [0, 0, 0, '0 d', '0日'],
  [10, 0, 0, '10 d', '10日'],
  [7.5, 5, 0, '7.5 d / 5 h', '7.5日 / 5時間'],
  [19, 4, 45, '19 d / 4 h 45 min', '19日 / 4時間45分'],
  [19, 0, 45, '19 d / 45 min', '19日 / 45分'],
  [0, 3, 0, '3 h', '3時間'],
])('%p days, %p hours and %p minutes are %p and %p', (days, hours, minutes, ...expected) => {
  const amount = { days, hours, minutes };

  expect([english.formatAmount(amount), japanese.formatAmount(amount)]).toEqual(expected);
});

test('an inline Japanese amount has no slash', () => {
  expect(japanese.formatAmount({ days: 2.5, hours: 3, minutes: 0 }, 'inline')).toBe('2.5日3時間');
});

test('a balance of less than a day still shows its days', () => {
  const balance = { remaining_days: 0, remaining_hours: 1, remaining_minutes: 0 };

  expect(english.formatBalance(balance)).toBe('0 d / 1 h');
});

test.each([
  [{ type: 'paid', unit: 'am' }, 'AM half', '午前休'],
  [{ type: 'holiday_work', unit: 'am' }, 'AM half', '午前'],
  [{ type: 'paid', unit: 'hours', hours: 1 }, '1 hour', '1時間'],
  [{ type: 'paid', unit: 'hours', hours: 3 }, '3 hours', '3時間'],
])('the unit of %j is %p and %p', (entry, ...expected) => {
  expect([english.formatEntryUnit(entry), japanese.formatEntryUnit(entry)]).toEqual(expected);
});
