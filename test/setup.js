import { configure } from '@testing-library/react-native';
import { format } from 'node:util';
import { Dimensions, Platform, ReactNativeVersion } from 'react-native';

import { i18n } from '../src/locales/i18n';

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };

Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });

// The preset reports version 1000.0.0, for which React Navigation selects a deprecated API.
const { major, minor, patch } = ReactNativeVersion;
Platform.constants.reactNativeVersion = { major, minor, patch };

// React captures a stack trace for every element, and Jest raises the depth to 100 frames.
Error.stackTraceLimit = 6;

// Queries wait for real HTTP responses.
configure({ asyncUtilTimeout: 15_000 });

i18n.options.saveMissing = true;
i18n.on('missingKey', (_languages, _namespace, key) => {
  throw new Error(`The translation key "${key}" is missing in "${i18n.language}".`);
});

// Collected instead of thrown, because React and promise handlers would catch the exception.
const consoleMessages = [];

beforeEach(() => {
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...args) => {
      consoleMessages.push(`console.${level}: ${format(...args)}`);
    });
  }
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(messages.join('\n\n'));
});
