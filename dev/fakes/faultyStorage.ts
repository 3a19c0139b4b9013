import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

/**
 * Fails each single-key operation for which `shouldFail` returns true. Like AsyncStorage on iOS,
 * a failed `multiSet` or `multiRemove` keeps the changes that preceded the failure.
 */
export function createFaultyStorage(
  storage: KeyValueStorage,
  shouldFail: (operation: 'reads' | 'writes') => boolean,
): KeyValueStorage {
  function injectFault(operation: 'reads' | 'writes', key: string): void {
    if (shouldFail(operation)) throw new Error(`Injected fault in ${operation} of "${key}".`);
  }

  async function setItem(key: string, value: string): Promise<void> {
    injectFault('writes', key);
    await storage.setItem(key, value);
  }

  return {
    setItem,
    getAllKeys: () => storage.getAllKeys(),
    async getItem(key) {
      injectFault('reads', key);
      return storage.getItem(key);
    },
    async multiSet(entries) {
      for (const [key, value] of entries) await setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        injectFault('writes', key);
        await storage.multiRemove([key]);
      }
    },
  };
}
