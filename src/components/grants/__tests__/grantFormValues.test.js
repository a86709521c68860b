import { i18n } from '../../../locales/i18n';
import { findReplacedGrant, validateDays, validateNote } from '../grantFormValues';

const t = i18n.getFixedT('en');

test.each(['0', '365', '12.375', '７．５', ' 3 '])('%j is a valid number of days', (text) => {
  expect(validateDays(text, t)).toBe(true);
});

test.each([
  ['　', 'Enter the number of days'],
  ['-1', 'Enter a number such as 7.5, without commas or spaces'],
  ['1,5', 'Enter a number such as 7.5, without commas or spaces'],
  ['365.5', 'Enter 365 days or fewer'],
  ['1.2345', 'Use at most 3 decimal places'],
])('%j days are refused with their cause', (text, expectedMessage) => {
  expect(validateDays(text, t)).toBe(expectedMessage);
});

test('a note may have 500 characters, however many code units they take', () => {
  expect(validateNote('𠮷'.repeat(500), t)).toBe(true);
  expect(validateNote('a'.repeat(501), t)).toBe('Shorten the note to 500 characters');
});

test('an extra grant that already shares the date of an automatic one replaces nothing', () => {
  const dates = { date: '2027-04-01', expires_on: '2029-04-01' };
  const grants = [
    { ...dates, id: 'automatic', source: 'auto', replaces: null },
    { ...dates, id: 'extra', source: 'manual', replaces: null },
  ];

  expect(findReplacedGrant(grants, 'extra', '2027-04-01')).toBeNull();
});
