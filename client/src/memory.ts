import type { Storage, TokenStore } from './environment';

/** Storage for tests and tools, over a map that the caller may inspect. */
export const memoryStorage = (values = new Map<string, string>()): Storage => ({
  getAllKeys: async () => Array.from(values.keys()),
  multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
  multiSet: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
  multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
});

export function memoryTokenStore(text: string | null = null): TokenStore {
  return {
    read: async () => text,
    async write(next) {
      text = next;
    },
    async clear() {
      text = null;
    },
  };
}
