const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** Gives the date and time dialogs the app's `primaryColor` instead of AppCompat's teal. */
module.exports = function withAndroidAccentColor(config) {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return modConfig;
  });
};
