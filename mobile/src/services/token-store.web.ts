import type { TokenStore } from '@tracker/client/environment';

const KEY = 'login';

export const tokenStore: TokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (text) => localStorage.setItem(KEY, text),
  clear: async () => localStorage.removeItem(KEY),
};
