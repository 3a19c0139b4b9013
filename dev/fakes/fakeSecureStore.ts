import type { SecureStore } from '@/services/secureStore/secureStore';

const MAX_VALUE_BYTES = 2048;

export interface FakeSecureStore extends SecureStore {
  entries: Map<string, string>;
}

/** Refuses the keys that expo-secure-store refuses, and the values that some phones refuse. */
export function createFakeSecureStore(): FakeSecureStore {
  const entries = new Map<string, string>();

  function requireValidKey(key: string): string {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`key "${key}" has an invalid character.`);
    return key;
  }

  return {
    entries,
    getItem: async (key) => entries.get(requireValidKey(key)) ?? null,
    async setItem(key, value) {
      if (new TextEncoder().encode(value).length > MAX_VALUE_BYTES) {
        throw new Error(`The value of "${key}" exceeds ${MAX_VALUE_BYTES} bytes.`);
      }
      entries.set(requireValidKey(key), value);
    },
    async removeItem(key) {
      entries.delete(requireValidKey(key));
    },
  };
}
