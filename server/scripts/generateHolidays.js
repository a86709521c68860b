// Regenerates data/holidays.json from @holiday-jp/holiday_jp.
// Source: https://github.com/holiday-jp/holiday_jp-js, MIT License, Copyright (c) 2016 holiday-jp.
import { writeFile } from 'node:fs/promises';
import holidayJp from '@holiday-jp/holiday_jp';

const OUTPUT_URL = new URL('../data/holidays.json', import.meta.url);
const SUBSTITUTE_HOLIDAY = { name: 'Substitute Holiday', name_ja: '振替休日' };

/** The source calls these two days of the 2019 imperial succession just "Holiday". */
const NAMES_BY_DATE = {
  '2019-05-01': { name: 'Enthronement Day', name_ja: '天皇の即位の日' },
  '2019-10-22': { name: 'Enthronement Ceremony Day', name_ja: '即位礼正殿の儀' },
};

/** 休日 is a day between two holidays, as were 30 April and 2 May 2019. */
const NAMES_BY_JAPANESE_NAME = {
  スポーツの日: { name: 'Sports Day', name_ja: 'スポーツの日' },
  文化の日: { name: 'Culture Day', name_ja: '文化の日' },
  休日: { name: "Citizens' Holiday", name_ja: '国民の休日' },
};

function getNames(date, holiday) {
  if (holiday.name.endsWith(SUBSTITUTE_HOLIDAY.name_ja)) return SUBSTITUTE_HOLIDAY;
  const correctedNames = NAMES_BY_DATE[date] ?? NAMES_BY_JAPANESE_NAME[holiday.name];
  return correctedNames ?? { name: holiday.name_en, name_ja: holiday.name };
}

// The keys are YYYY-MM-DD strings, which no time zone can shift.
const lines = Object.keys(holidayJp.holidays)
  .sort()
  .map((date) => `  ${JSON.stringify({ date, ...getNames(date, holidayJp.holidays[date]) })}`);

await writeFile(OUTPUT_URL, `[\n${lines.join(',\n')}\n]\n`);
console.log(`Wrote ${lines.length} holidays to data/holidays.json`);
