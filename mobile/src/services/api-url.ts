import Constants from 'expo-constants';

/** `API_URL` as it was set for the build, or else the computer that serves the development bundle. */
export function apiUrl(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (typeof extra?.apiUrl === 'string') return extra.apiUrl;
  if (!hostUri) throw new Error('This build has no server. Set API_URL and build again.');
  return `http://${hostUri.replace(/:\d+$/, '')}:${extra?.apiPort}`;
}
