import type { ExpoConfig } from 'expo/config';
import firebase from './plugins/firebase-files';

const APP_ID = 'app.workoutprogress.tracker';
const PAGE = { sand: '#FBFAF7', night: '#151514' };

const crashlyticsPlugins =
  firebase.android || firebase.ios
    ? [
        '@react-native-firebase/app',
        '@react-native-firebase/crashlytics',
        './plugins/with-dynamic-frameworks',
      ]
    : [];

const config: ExpoConfig = {
  name: 'Workout Progress Tracker',
  slug: 'workout-progress-tracker',
  scheme: 'workouttracker',
  version: '1.0.0',
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: PAGE.sand,
  ios: { bundleIdentifier: APP_ID, googleServicesFile: firebase.ios },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PAGE.night,
    },
    googleServicesFile: firebase.android,
    // Without it, the notice that a rest has ended can come minutes late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
    ],
  },
  experiments: { reactCompiler: true },
  web: { output: 'single', themeColor: PAGE.sand, favicon: './assets/favicon.png' },
  extra: {
    apiUrl: process.env.API_URL?.replace(/\/+$/, ''),
    apiPort: process.env.API_PORT ?? '3000',
    crashlytics: { android: Boolean(firebase.android), ios: Boolean(firebase.ios) },
  },
  plugins: [
    // Listed before those that add it, because the last plugin's edits are made first.
    './plugins/without-push-entitlement',
    './plugins/with-storage-size',
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: PAGE.sand,
        dark: { image: './assets/splash-dark.png', backgroundColor: PAGE.night },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-widgets', { bundleIdentifier: `${APP_ID}.widgets`, groupIdentifier: `group.${APP_ID}` }],
    ...crashlyticsPlugins,
  ],
};

export default config;
