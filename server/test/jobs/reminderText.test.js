import { describe, expect, it } from 'vitest';
import { getTranslator } from '#src/i18n.js';
import { renderReminderText } from '#src/views/reminderText.js';

function buildLeave(leadDays, ...entries) {
  return {
    kind: 'leave',
    date: '2026-06-02',
    leadDays,
    entries: entries.map((entry) => ({ type: 'paid', ...entry })),
  };
}

const CASES = [
  {
    name: 'a full day tomorrow',
    reminder: buildLeave(1, { unit: 'full' }),
    en: ['Paid leave tomorrow', 'You have the day off on Tuesday 2 June.'],
    ja: ['明日は有給休暇です', '6月2日(火)は終日お休みです。'],
  },
  {
    name: 'a planned PM half today',
    reminder: buildLeave(0, { unit: 'pm', type: 'planned' }),
    en: ['Planned leave today', 'You have the afternoon off on Tuesday 2 June.'],
    ja: ['今日は計画年休です', '6月2日(火)は午後半休です。'],
  },
  {
    name: 'both halves',
    reminder: buildLeave(1, { unit: 'am', type: 'planned' }, { unit: 'pm' }),
    en: ['Paid leave tomorrow', 'You have the day off on Tuesday 2 June.'],
    ja: ['明日は有給休暇です', '6月2日(火)は終日お休みです。'],
  },
  {
    name: 'hours in three days',
    reminder: buildLeave(3, { unit: 'hours', hours: 1, start_time: '15:00' }),
    en: ['Paid leave in 3 days', 'You have 1 hour off from 15:00 on Tuesday 2 June.'],
    ja: ['3日後は有給休暇です', '6月2日(火)は15:00から1時間お休みです。'],
  },
  {
    name: 'an expiry',
    reminder: {
      kind: 'expiry',
      date: '2027-03-31',
      leadDays: 30,
      amount: { days: 4.5, hours: 3, minutes: 45 },
    },
    en: [
      'Paid leave expires in 30 days',
      'You have 4.5 days 3 hours 45 minutes to use by Wednesday 31 March.',
    ],
    ja: [
      'あと30日で有給休暇が失効します',
      '未消化分（4.5日3時間45分）の取得期限は3月31日(水)です。',
    ],
  },
  {
    name: 'a grant',
    reminder: { kind: 'grant', date: '2027-04-01', leadDays: 0, days: 12 },
    en: ['New paid leave today', 'You have been granted 12 days.'],
    ja: ['有給休暇が付与されました', '本日、新たに12日分が付与されました。'],
  },
  {
    name: 'a grant of the day before',
    reminder: { kind: 'grant', date: '2027-04-01', leadDays: -1, days: 12 },
    en: ['New paid leave', 'You were granted 12 days yesterday.'],
    ja: ['有給休暇が付与されました', '昨日、新たに12日分が付与されました。'],
  },
];

describe.each(['en', 'ja'])('reminder text in %s', (locale) => {
  it.each(CASES)('describes $name', ({ reminder, [locale]: [title, body] }) => {
    expect(renderReminderText(reminder, getTranslator(locale))).toEqual({ title, body });
  });
});
