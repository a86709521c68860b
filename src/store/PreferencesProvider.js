import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLocales } from 'expo-localization';
import { createContext, useContext, useEffect, useLayoutEffect, useMemo, useState } from 'react';

import { DEFAULT_LANGUAGE, i18n, LANGUAGES } from '../locales/i18n';

const STORAGE_KEY = 'nokori.preferences';
const DEFAULT_PREFERENCES = {
  language: 'system',
  appearance: 'system',
  isReminderPromptAnswered: false,
};

const PreferencesContext = createContext(null);

async function loadPreferences() {
  return { ...DEFAULT_PREFERENCES, ...JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)) };
}

function useSystemLanguage() {
  const locale = useLocales().find(({ languageCode }) => LANGUAGES.includes(languageCode));
  return locale?.languageCode ?? DEFAULT_LANGUAGE;
}

/** Provides this phone's preferences, which outlive a session. Renders nothing until they load. */
export function PreferencesProvider({ children }) {
  const [preferences, setPreferences] = useState(null);
  const systemLanguage = useSystemLanguage();
  const language = LANGUAGES.includes(preferences?.language)
    ? preferences.language
    : systemLanguage;

  useEffect(() => {
    loadPreferences().then(setPreferences, () => setPreferences(DEFAULT_PREFERENCES));
  }, []);

  useEffect(() => {
    if (preferences) AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
  }, [preferences]);

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  const value = useMemo(
    () => ({
      ...preferences,
      updatePreferences: (changes) => setPreferences((current) => ({ ...current, ...changes })),
    }),
    [preferences],
  );

  return preferences && <PreferencesContext value={value}>{children}</PreferencesContext>;
}

/**
 * Returns `language` ('system', 'en' or 'ja'), `appearance` ('system', 'light' or 'dark'),
 * `isReminderPromptAnswered` and `updatePreferences(changes)`.
 */
export function usePreferences() {
  return useContext(PreferencesContext);
}
