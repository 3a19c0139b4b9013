import { Mutex } from 'async-mutex';

import type { SecureStore } from '../secureStore/secureStore';

/** In UTF-16 code units, each of up to 3 bytes. Some phones refuse a value over 2,048 bytes. */
const CHUNK_LENGTH = 680;

/** Firebase Auth's keys contain `:` and brackets, which the secure store refuses. */
function getChunkKey(key: string, index: number): string {
  return `${key.replace(/[^\w.-]/g, '_')}.${index}`;
}

function isCompleteJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/** Stores Firebase Auth's JSON values in `secureStore`, as consecutively numbered chunks. */
export function createSessionStorage(secureStore: SecureStore): SecureStore {
  const mutex = new Mutex();

  async function readChunks(key: string): Promise<string[]> {
    const chunks: string[] = [];
    for (;;) {
      const chunk = await secureStore.getItem(getChunkKey(key, chunks.length));
      if (chunk === null) return chunks;
      chunks.push(chunk);
    }
  }

  /** The last chunk goes first, so an interruption leaves no chunk that `readChunks` cannot find. */
  async function removeChunks(key: string, firstIndex: number): Promise<void> {
    for (let index = (await readChunks(key)).length - 1; index >= firstIndex; index--) {
      await secureStore.removeItem(getChunkKey(key, index));
    }
  }

  return {
    getItem: (key) =>
      mutex.runExclusive(async () => {
        // An interrupted write leaves invalid JSON, on which Firebase Auth would fail to start.
        const value = (await readChunks(key)).join('');
        return isCompleteJson(value) ? value : null;
      }),

    setItem: (key, value) =>
      mutex.runExclusive(async () => {
        const chunkCount = Math.ceil(value.length / CHUNK_LENGTH);
        for (let index = 0; index < chunkCount; index++) {
          const chunk = value.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
          await secureStore.setItem(getChunkKey(key, index), chunk);
        }
        await removeChunks(key, chunkCount);
      }),

    removeItem: (key) => mutex.runExclusive(() => removeChunks(key, 0)),
  };
}
