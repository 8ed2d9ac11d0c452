import Constants from 'expo-constants';
import { TurboModuleRegistry, type TurboModule } from 'react-native';

interface SourceCode extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** Read from the script's address, since a debug build's own config does not know the bundler. */
function bundlerHost() {
  const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCode>('SourceCode').getConstants();
  return /^http/.test(scriptURL) ? new URL(scriptURL).hostname : undefined;
}

/** `API_URL` as it was set for the build, or else the computer that serves the development bundle. */
export function apiUrl(): string {
  const extra = Constants.expoConfig?.extra;
  if (typeof extra?.apiUrl === 'string') return extra.apiUrl;
  const host = bundlerHost();
  if (!host) throw new Error('This build has no server. Set API_URL and build again.');
  return `http://${host}:${extra?.apiPort}`;
}
