import type { ConfigContext, ExpoConfig } from 'expo/config';

const apiUrl = process.env.API_URL?.replace(/\/$/, '');
const appIdentifier = process.env.APP_IDENTIFIER ?? 'com.keyhall.app';
const androidServicesFile = process.env.GOOGLE_SERVICES_JSON;
const iosServicesFile = process.env.GOOGLE_SERVICES_PLIST;

// Firebase's plugins fail without the google-services files.
const firebasePlugins =
  androidServicesFile || iosServicesFile
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

// app.json holds the values that the dev entry shares.
export default ({ config }: ConfigContext): Partial<ExpoConfig> => ({
  ...config,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appIdentifier,
    googleServicesFile: iosServicesFile,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appIdentifier,
    googleServicesFile: androidServicesFile,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: config.backgroundColor,
    },
    // The offline cache holds the brokerage's data and must stay out of cloud backups.
    allowBackup: false,
    // The system's pickers and event editor need no permission. WRITE_EXTERNAL_STORAGE stays,
    // because the camera of Android 9 and older fails without it.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-video',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: config.backgroundColor,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: config.primaryColor,
        defaultChannel: 'default',
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Keyhall adds the events and bookings you choose to your calendar.',
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Keyhall uses the camera to take photos for your posts, messages, profile and licenses.',
        photosPermission:
          'Keyhall uses the photos you choose for your posts, messages, profile and licenses.',
        microphonePermission: false,
      },
    ],
    './plugins/withAndroidAccentColor',
    './plugins/withLeftToRightLayout',
    ...firebasePlugins,
  ],
  extra: { apiUrl },
});
