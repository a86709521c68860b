import { checkDays, parseDays } from '../daysInput';

test.each([
  ['12.375', 12.375],
  [' ７．５ ', 7.5],
  ['12,5', 12.5],
  ['１２日', 12],
  ['12 days', 12],
])('%j is read as %d days', (text, expectedDays) => {
  expect(parseDays(text)).toBe(expectedDays);
});

test.each(['0', '365', '12.375'])('%j is a valid number of days', (text) => {
  expect(checkDays(text)).toBeNull();
});

test.each([
  ['　', 'invalidDays'],
  ['-1', 'invalidDays'],
  ['1,500', 'invalidDays'],
  ['12日半', 'invalidDays'],
  ['365.5', 'daysRange'],
  ['1.2345', 'tooManyDecimals'],
])('%j days are refused as %s', (text, expectedCode) => {
  expect(checkDays(text).code).toBe(expectedCode);
});
