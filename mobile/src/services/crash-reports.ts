import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Loaded on demand, because Expo Go and builds without Firebase's files lack the native part. */
async function openCrashlytics() {
  if (!Constants.expoConfig?.extra?.crashlytics?.[Platform.OS]) return undefined;
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  return (error: Error) => recordError(crashlytics, error);
}

const carryOn = (failure: unknown) => console.warn('Crashlytics is not available', failure);

/** Crashlytics hooks the global error handler as it opens. */
export const startCrashReports = () => void openCrashlytics().catch(carryOn);

/** The error's message must hold no address and no training data. */
export const reportError = (error: Error) =>
  void openCrashlytics()
    .then((record) => record?.(error))
    .catch(carryOn);
