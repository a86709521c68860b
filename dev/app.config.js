// Expo Go and the browser preview have no native build, so they take none of its settings.
const { android, ios, plugins, ...appConfig } = require('../app.config');

module.exports = {
  ...appConfig,
  icon: '../assets/icon.png',
  platforms: [...appConfig.platforms, 'web'],
};
