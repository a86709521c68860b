import { describe, expect, it } from 'vitest';
import { HOLIDAY_LIST, HOLIDAYS } from './builders.js';

describe('the bundled holidays', () => {
  it('run from 1970 to 2050', () => {
    expect([HOLIDAY_LIST[0].date, HOLIDAY_LIST.at(-1).date]).toEqual(['1970-01-01', '2050-11-23']);
  });

  it('are in date order with one holiday a date', () => {
    expect(HOLIDAY_LIST.map((holiday) => holiday.date)).toEqual([...HOLIDAYS].sort());
  });

  it.each([
    ['2025-01-13', 'Coming of Age Day', '成人の日'],
    ['2018-10-08', 'Health and Sports Day', '体育の日'],
    ['2020-07-24', 'Sports Day', 'スポーツの日'],
    ['2026-11-03', 'Culture Day', '文化の日'],
    ['2026-09-22', "Citizens' Holiday", '国民の休日'],
    ['2027-03-22', 'Substitute Holiday', '振替休日'],
    ['2019-04-30', "Citizens' Holiday", '国民の休日'],
    ['2019-05-01', 'Enthronement Day', '天皇の即位の日'],
    ['2019-10-22', 'Enthronement Ceremony Day', '即位礼正殿の儀'],
  ])('name %s %s', (date, name, japaneseName) => {
    expect(HOLIDAY_LIST).toContainEqual({ date, name, name_ja: japaneseName });
  });
});
