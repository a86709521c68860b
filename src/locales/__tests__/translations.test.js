import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import en from '../en.json';
import { i18n } from '../i18n';
import ja from '../ja.json';

const SOURCE_DIRECTORY = path.resolve('src');
const PLURAL_SUFFIX = /_(zero|one|other)$/;

// The first argument of `t(…)`: a whole key, or the part of a template before its first `${`.
const KEY_USAGE = /\bt\(\s*['`]([\w.]+)(\$?)/g;

function listEntries(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(texts) {
  return [...new Set(listEntries(texts).map(([key]) => key.replace(PLURAL_SUFFIX, '')))];
}

function listKeyUsages() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.includes('__tests__'))
    .map((file) => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .flatMap((source) => [...source.matchAll(KEY_USAGE)])
    .map(([, key, templateMarker]) => ({ key, isPrefix: templateMarker === '$' }));
}

const allKeys = [...new Set([...listKeys(en), ...listKeys(ja)])];

test.each(['en', 'ja'])('%s has a text for every key, in singular and plural', (lng) => {
  const missingKeys = allKeys.filter(
    (key) => ![1, 2].every((count) => i18n.exists(key, { lng, count })),
  );

  expect(missingKeys).toEqual([]);
});

test('every key that the source uses is defined', () => {
  const usages = listKeyUsages();
  const undefinedUsages = usages.filter(({ key, isPrefix }) =>
    isPrefix ? !allKeys.some((other) => other.startsWith(key)) : !allKeys.includes(key),
  );

  expect(usages).toContainEqual({ key: 'common.tabs.calendar', isPrefix: false });
  expect(undefinedUsages).toEqual([]);
});

test('a missing key throws in tests', () => {
  expect(() => i18n.t('common.undefinedKey')).toThrow('"common.undefinedKey" is missing');
});
