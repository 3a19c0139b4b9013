export type StorageEntry = [key: string, value: string];

/** The part of AsyncStorage that the app uses. No method is assumed to be atomic across keys. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  multiSet: (entries: StorageEntry[]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}
