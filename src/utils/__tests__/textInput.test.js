import { normalizeEmail, parseDecimal } from '../textInput';

test.each([
  ['7.5', 7.5],
  ['７．５', 7.5],
  ['７。５', 7.5],
  ['\u3000 12 ', 12],
  ['.5', 0.5],
  ['8.', 8],
  ['0', 0],
])('parseDecimal reads %p as %p', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ' ', '.', '7,5', '1,500', '7 5', '7:45', '1.2.3', '-1', '1e3', '0x10', '7½', '2²'])(
  'parseDecimal refuses %p',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test('normalizeEmail ignores width, case and surrounding spaces', () => {
  expect(normalizeEmail(' Ｏｆｆｉｃｅ＠Example.COM\u3000')).toBe('office@example.com');
});
