import type { ExpoConfig } from 'expo/config';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

const APP_ID = 'app.workoutprogress.tracker';
const PAGE = { sand: '#FBFAF7', night: '#151514' };

const present = (file: string) => (existsSync(join(__dirname, file)) ? file : undefined);
const firebase = {
  android: present('./google-services.json'),
  ios: present('./GoogleService-Info.plist'),
};

// Firebase's plugins fail a build that lacks its files.
const crashlyticsPlugins =
  firebase.android || firebase.ios
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

const config: ExpoConfig = {
  name: 'Workout Progress Tracker',
  slug: 'workout-progress-tracker',
  scheme: 'workouttracker',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: PAGE.sand,
  ios: { bundleIdentifier: APP_ID, googleServicesFile: firebase.ios },
  android: { package: APP_ID, googleServicesFile: firebase.android },
  web: { output: 'single' },
  plugins: [
    // Listed before expo-notifications, because the last plugin's edits are made first.
    './plugins/without-push-entitlement',
    './plugins/with-storage-size',
    'expo-router',
    'expo-notifications',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ...crashlyticsPlugins,
  ],
};

export default config;
