import appJson from '../app.json';

// The dev entry runs in Expo Go, in a development build of the app, or in a browser.
export default {
  ...appJson.expo,
  icon: '../assets/icon.png',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
