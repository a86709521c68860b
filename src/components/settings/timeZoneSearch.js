const JAPAN_TIME_ZONE = 'Asia/Tokyo';
const LATIN_ACCENT_PATTERN = /[\u0300-\u036F]/g;

/** Removes the differences of case, character width and accents. */
function normalizeSearchText(text) {
  return text.normalize('NFKD').replace(LATIN_ACCENT_PATTERN, '').toLowerCase();
}

/** Returns the city of an IANA zone name, translated if the app has a text for it. */
export function formatCity(name, i18n) {
  const city = name.split('/').at(-1);
  const key = `settings.timeZone.cities.${city}`;
  return i18n.exists(key) ? i18n.t(key) : city.replaceAll('_', ' ');
}

/**
 * Returns `timeZones` with a `city` each: first the phone's zone, Japan's and the selected one,
 * even if the list has them under another name, and then the rest by city.
 */
export function listTimeZoneOptions(timeZones, { phoneZone, selectedZone }, i18n) {
  const pinnedNames = [...new Set([phoneZone, JAPAN_TIME_ZONE, selectedZone])].filter(Boolean);
  const addCity = (zone) => ({ ...zone, city: formatCity(zone.name, i18n) });
  const collator = new Intl.Collator(i18n.language);

  const pinnedOptions = pinnedNames
    .map((name) => timeZones.find((zone) => zone.name === name) ?? { name })
    .map(addCity);
  const otherOptions = timeZones
    .filter((zone) => !pinnedNames.includes(zone.name))
    .map(addCity)
    .sort((first, second) => collator.compare(first.city, second.city));
  return [...pinnedOptions, ...otherOptions];
}

/** Returns the options whose city, names or offset contain every word of `searchText`. */
export function filterTimeZoneOptions(options, searchText) {
  const words = normalizeSearchText(searchText).split(/\s+/);
  return options.filter(({ city, name, display_name: displayName, utc_offset: utcOffset }) => {
    const text = normalizeSearchText([city, name, displayName, utcOffset].join(' '));
    return words.every((word) => text.includes(word));
  });
}
