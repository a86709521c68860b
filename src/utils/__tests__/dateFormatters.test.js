import { createDateFormatters } from '../dateFormatters';

const formattersByLanguage = [createDateFormatters('en'), createDateFormatters('ja')];

test.each([
  ['full', 'Thu, 6 May 2027', '2027年5月6日(木)'],
  ['weekdayDate', 'Thu 6 May 2027', '2027年5月6日(木)'],
  ['date', '6 May 2027', '2027年5月6日'],
  ['weekdayMonthDay', 'Thu 6 May', '5月6日(木)'],
  ['monthDay', '6 May', '5月6日'],
  ['spoken', 'Thursday 6 May', '5月6日 木曜日'],
  ['yearMonth', 'May 2027', '2027年5月'],
  ['year', '2027', '2027年'],
])('the style %s gives %p and %p', (style, ...expected) => {
  expect(formattersByLanguage.map(({ formatDate }) => formatDate('2027-05-06', style))).toEqual(
    expected,
  );
});

test.each([
  ['2027-07-17', '2027-07-17', 'monthDay', '17 Jul', '7月17日'],
  ['2027-07-17', '2027-07-25', 'monthDay', '17 – 25 Jul', '7月17日〜25日'],
  ['2027-04-29', '2027-05-09', 'monthDay', '29 Apr – 9 May', '4月29日〜5月9日'],
  ['2027-04-29', '2027-05-09', 'date', '29 Apr – 9 May 2027', '2027年4月29日〜5月9日'],
  ['2027-12-25', '2028-01-03', 'date', '25 Dec 2027 – 3 Jan 2028', '2027年12月25日〜2028年1月3日'],
])(
  'the range %s to %s in the style %s states shared parts once',
  (start, end, style, ...expected) => {
    expect(
      formattersByLanguage.map(({ formatDateRange }) => formatDateRange(start, end, style)),
    ).toEqual(expected);
  },
);

test.each([
  ['2027-04', '2027-05', 'Apr – May 2027', '2027年4月〜5月'],
  ['2026-10-01', '2027-09-30', 'Oct 2026 – Sep 2027', '2026年10月〜2027年9月'],
])('the months %s to %s are %p and %p', (start, end, ...expected) => {
  expect(formattersByLanguage.map(({ formatMonthRange }) => formatMonthRange(start, end))).toEqual(
    expected,
  );
});

test.each([
  ['long', 'Sunday', '日曜日'],
  ['short', 'Sun', '日'],
  ['narrow', 'S', '日'],
])('the %s name of weekday 0 is %p and %p', (width, ...expected) => {
  expect(formattersByLanguage.map(({ formatWeekday }) => formatWeekday(0, width))).toEqual(
    expected,
  );
});
