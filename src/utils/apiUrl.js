/**
 * Returns the API's base URL without a trailing slash.
 * Throws unless `value` is an HTTPS URL or, outside a release build, an HTTP URL.
 */
export function parseApiUrl(value, { isRelease }) {
  const pattern = isRelease ? /^https:\/\/[^/\s]\S*$/ : /^https?:\/\/[^/\s]\S*$/;
  if (!pattern.test(value)) {
    const expected = isRelease ? 'an https:// URL in a release build' : 'an http(s):// URL';
    throw new Error(`EXPO_PUBLIC_API_URL must be ${expected}; received ${JSON.stringify(value)}.`);
  }
  return value.replace(/\/+$/, '');
}
