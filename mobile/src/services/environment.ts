import { systemClock, type Environment } from '@tracker/client/environment';
import { newId } from './ids';
import { apiUrl } from './api-url';
import { reportError } from './crash-reports';
import { eraseFiles } from './files';
import { storage } from './storage';
import { tokenStore } from './token-store';

export const deviceEnvironment = (): Environment => ({
  storage,
  tokenStore,
  eraseFiles,
  apiUrl: apiUrl(),
  fetch: (url, request) => fetch(url, request),
  clock: systemClock,
  newId,
  random: Math.random,
  reportError,
});
