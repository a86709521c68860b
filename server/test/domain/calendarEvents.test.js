import { describe, expect, it } from 'vitest';
import { getEventPeriod } from '#src/domain/calendarEvents.js';
import { buildEntry } from './builders.js';

describe('getEventPeriod', () => {
  it.each(['full', 'am', 'pm'])('gives the unit %s a whole day with an exclusive end', (unit) => {
    expect(getEventPeriod(buildEntry('2026-12-31', { unit }), 'Asia/Tokyo')).toEqual({
      start: { date: '2026-12-31' },
      end: { date: '2027-01-01' },
    });
  });

  it('lets hours run past midnight', () => {
    const entry = buildEntry('2026-06-02', { hours: 3, start_time: '22:30' });

    expect(getEventPeriod(entry, 'Asia/Tokyo')).toEqual({
      start: { dateTime: '2026-06-02T22:30:00+09:00', timeZone: 'Asia/Tokyo' },
      end: { dateTime: '2026-06-03T01:30:00+09:00', timeZone: 'Asia/Tokyo' },
    });
  });
});
