import { readFileSync } from 'node:fs';

import { createInstance } from 'i18next';

const ROOT_DIRECTORY = new URL('../../../', import.meta.url);

function readJson(path) {
  return JSON.parse(readFileSync(new URL(path, ROOT_DIRECTORY), 'utf8'));
}

/** Returns i18next's `t` for `language`. The API's messages have the prefix `server:`. */
export function createTranslator(language) {
  return createInstance().init({
    lng: language,
    resources: {
      [language]: {
        translation: readJson(`src/locales/${language}.json`),
        server: readJson(`server/src/locales/${language}.json`),
      },
    },
    parseMissingKeyHandler(key) {
      throw new Error(`The key "${key}" has no "${language}" translation.`);
    },
  });
}

/**
 * Returns a RegExp for the text of `key` with any value in its placeholders. It also matches the
 * first part of an accessible name that joins several texts with commas.
 */
export function createTextPattern(t, key) {
  const literals = t([`${key}_other`, key])
    .split(/\{\{.+?\}\}/)
    .map((literal) => literal.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s'));
  return new RegExp(`^${literals.join('.+')}(,|$)`);
}
