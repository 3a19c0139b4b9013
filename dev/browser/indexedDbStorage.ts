import { delMany, get, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

/** AsyncStorage uses localStorage in a browser, whose 5 MB do not hold the ten-year scenario. */
export const indexedDbStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: set,
  multiSet: setMany,
  multiRemove: delMany,
  getAllKeys: () => keys<string>(),
};
