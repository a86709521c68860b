import moment from 'moment-timezone';

// Intl lists each zone once, under the long-standing name that older phones also know.
const TIME_ZONE_NAMES = Intl.supportedValuesOf('timeZone').filter((name) => moment.tz.zone(name));

// A formatter for each zone is too slow to create on every request.
const displayNames = new Map();

function getDisplayName(timeZone, locale, now) {
  const cacheKey = `${locale} ${timeZone}`;
  if (!displayNames.has(cacheKey)) {
    const formatter = new Intl.DateTimeFormat(locale, { timeZone, timeZoneName: 'longGeneric' });
    const namePart = formatter.formatToParts(now).find(({ type }) => type === 'timeZoneName');
    displayNames.set(cacheKey, namePart.value);
  }
  return displayNames.get(cacheKey);
}

/** Returns `{ time_zones }`, each with its name in `locale` and its current offset from UTC. */
export function listTimeZones({ clock }, locale) {
  const now = clock.getNow();
  return {
    time_zones: TIME_ZONE_NAMES.map((name) => ({
      name,
      display_name: getDisplayName(name, locale, now),
      utc_offset: moment.tz(now, name).format('Z'),
    })),
  };
}
