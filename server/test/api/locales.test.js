import { describe, expect, it } from 'vitest';
import { ApiError } from '#src/errors.js';
import { getTranslator } from '#src/i18n.js';
import en from '#src/locales/en.json';
import ja from '#src/locales/ja.json';
import { OPENAPI_DOCUMENT } from '#test/support/openapi.js';

const ERROR_CODES = OPENAPI_DOCUMENT.components.schemas.Error.properties.code.enum;

/** Lists the keys of a resource without their plural suffixes, which differ by language. */
function listKeys(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? prefix + key.replace(/_(zero|one|other)$/, '')
      : listKeys(value, `${prefix}${key}.`),
  );
}

describe('the translations', () => {
  it('have the same keys in English and Japanese', () => {
    expect(new Set(listKeys(ja))).toEqual(new Set(listKeys(en)));
  });

  it('have a message for every documented error code', () => {
    expect(listKeys(en.errors)).toEqual(expect.arrayContaining(ERROR_CODES));
  });

  it.each([
    [{ days: 0, hours: 0, minutes: 0 }, '0 d', '0日'],
    [{ days: 8.5, hours: 0, minutes: 0 }, '8.5 d', '8.5日'],
    [{ days: 0, hours: 0, minutes: 45 }, '45 min', '45分'],
    [{ days: 19, hours: 4, minutes: 45 }, '19 d / 4 h 45 min', '19日4時間45分'],
  ])('write the amount %j as "%s" and "%s"', (amount, english, japanese) => {
    expect(getTranslator('en')('export.shortfall', { amount })).toBe(english);
    expect(getTranslator('ja')('export.shortfall', { amount })).toBe(japanese);
  });
});

describe('ApiError', () => {
  it('has a status for every documented error code', () => {
    expect(ERROR_CODES.filter((code) => new ApiError(code).status === undefined)).toEqual([]);
  });
});
