import type { Storage } from '@tracker/client/environment';
import { delMany, getMany, keys, setMany } from 'idb-keyval';

/** IndexedDB, because AsyncStorage is `localStorage` here, which a few years of training fill. */
export const storage: Storage = {
  getAllKeys: () => keys<string>(),
  async multiGet(wanted) {
    const values = await getMany<string | undefined>(wanted);
    return wanted.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (pairs) => setMany(pairs),
  multiRemove: (unwanted) => delMany(unwanted),
};
