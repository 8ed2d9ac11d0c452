const firebase = require('./plugins/firebase-files');

// Firebase's native code is linked only on a platform that has its file.
const linking = {
  platforms: { ...(!firebase.android && { android: null }), ...(!firebase.ios && { ios: null }) },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': linking,
    '@react-native-firebase/crashlytics': linking,
    // On iOS it would compete with expo-notifications for the one delegate.
    'react-native-notify-kit': { platforms: { ios: null } },
  },
};
