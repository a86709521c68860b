import { findClockReading, formatHoursInput, parseHours } from '../hoursInput';

test.each([
  ['8', 8],
  [' ７．５　', 7.5],
  ['7.50', 7.5],
  ['7.25', 7.25],
  ['7.75', 7.75],
  ['7:45', 7.75],
  ['７：４５', 7.75],
  ['7 : 45', 7.75],
  ['7:40', 7.667],
  ['7 h 45 min', 7.75],
  ['7時間45分', 7.75],
  ['7時間半', 7.5],
  ['7.5 H', 7.5],
  ['8時間', 8],
])('"%s" is %d hours', (text, expectedHours) => {
  expect(parseHours(text)).toBe(expectedHours);
});

test.each(['', 'eight', '7,5', '7 45', '7:5', '7:60', '-8', '7.45', '7.30h'])(
  '"%s" is not read',
  (text) => {
    expect(parseHours(text)).toBeNull();
  },
);

test('a decimal that looks like hours and minutes has a clock reading', () => {
  expect(findClockReading('７．４５')).toBe('7:45');
});

test.each([
  [8, '8'],
  [7.75, '7:45'],
  [7.083, '7:05'],
])('%d hours are edited as "%s"', (hours, expectedText) => {
  expect(formatHoursInput(hours)).toBe(expectedText);
});
