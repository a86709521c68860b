import { getColumnCount, listStripDays } from '../stripDays';

test('each day of a break has the reason why it is off', () => {
  const longBreak = {
    start_date: '2027-07-18',
    end_date: '2027-07-21',
    leave_dates: ['2027-07-21'],
  };
  const records = { holidays: [{ date: '2027-07-19' }], entries: [{ date: '2027-07-20' }] };

  const kinds = listStripDays(longBreak, records).map((day) => day.kind);

  expect(kinds).toEqual(['nonWorking', 'holiday', 'booked', 'leave']);
});

test.each([
  { dayCount: 4, width: 390, fontScale: 1, expected: 9 },
  { dayCount: 12, width: 390, fontScale: 1, expected: 12 },
  { dayCount: 12, width: 320, fontScale: 1, expected: 9 },
  { dayCount: 9, width: 320, fontScale: 2, expected: 5 },
])(
  '$dayCount days at $width pt and font scale $fontScale take $expected columns',
  ({ dayCount, expected, ...dimensions }) => {
    expect(getColumnCount(dayCount, dimensions)).toBe(expected);
  },
);
