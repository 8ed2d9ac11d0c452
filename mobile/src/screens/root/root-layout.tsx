import { createClient } from '@tracker/client/store';
import * as SplashScreen from 'expo-splash-screen';
import { startCrashReports } from '@/services/crash-reports';
import { deviceEnvironment } from '@/services/environment';
import { App } from './app';

void SplashScreen.preventAutoHideAsync();
startCrashReports();

const client = createClient(deviceEnvironment());

export function RootLayout() {
  return <App client={client} />;
}
