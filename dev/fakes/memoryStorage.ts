import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
}

export function createMemoryStorage(
  initialEntries: Iterable<[string, string]> = [],
): MemoryStorage {
  const entries = new Map(initialEntries);
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    async setItem(key, value) {
      entries.set(key, value);
    },
    async multiSet(nextEntries) {
      nextEntries.forEach(([key, value]) => entries.set(key, value));
    },
    async multiRemove(keys) {
      keys.forEach((key) => entries.delete(key));
    },
  };
}
