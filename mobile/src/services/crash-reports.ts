import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Loaded on demand, because Expo Go and builds without Firebase's files lack the native part. */
async function withCrashlytics(use?: (record: (error: Error) => void) => void) {
  if (!Constants.expoConfig?.extra?.crashlytics?.[Platform.OS]) return;
  try {
    const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
    const crashlytics = getCrashlytics();
    use?.((error) => recordError(crashlytics, error));
  } catch (failure) {
    console.warn('Crashlytics is not available', failure);
  }
}

/** Crashlytics hooks the global error handler as it loads. */
export const startCrashReports = () => void withCrashlytics();

/** The error's message must hold no address and no training data. */
export const reportError = (error: Error) => void withCrashlytics((record) => record(error));
