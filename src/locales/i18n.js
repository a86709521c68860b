import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './en.json';
import ja from './ja.json';

export const LANGUAGES = ['en', 'ja'];
export const DEFAULT_LANGUAGE = 'en';

/**
 * The app's i18next instance.
 *
 * Hermes has no `Intl.PluralRules`, so i18next applies the English plural rule to every language.
 * A Japanese text that takes `count` therefore uses the key without a suffix, not `_other`.
 */
export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: false,
  initAsync: false,
  // Native text is never parsed as markup.
  interpolation: { escapeValue: false },
});
