const { version } = require('./package.json');

const APPLICATION_ID = 'app.nokori';

module.exports = {
  name: 'Nokori',
  slug: 'nokori',
  scheme: 'nokori',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // The server holds the data. A backup would keep the cached copy after sign-out.
    allowBackup: false,
    // expo-file-system asks for these, but the app writes only to its own cache directory.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#FFFFFF',
    },
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-font',
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#173B8C', defaultChannel: 'reminders' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: '#0B2253' },
    ],
  ],
  extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL },
};
