// Replaces the native modules that the app uses without an adapter.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// expo-linking parses a link according to the kind of build.
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const executionEnvironment = constants.ExecutionEnvironment.Bare;
  // A copy, so that a test can assign `expoConfig`, which is read-only on the original.
  return {
    ...constants,
    __esModule: true,
    default: { ...constants.default, executionEnvironment },
  };
});

jest.mock('expo-localization', () => ({
  useLocales: jest.fn(() => [{ languageCode: 'en' }]),
  getCalendars: jest.fn(() => [{ timeZone: 'Asia/Tokyo' }]),
}));

// FlashList's own jestSetup replaces the list with an export that version 2.0 does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// Hermes lacks these, so code that depends on one must fail here too.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[name];
}
delete Array.prototype.toSorted;
