import { createFakeSecureStore } from '@dev/fakes/fakeSecureStore';

import { createSessionStorage } from './sessionStorage';

const KEY = 'firebase:authUser:demo-key:[DEFAULT]';
const LARGE_VALUE = JSON.stringify({ token: '語'.repeat(3000) });

async function storeLargeValue() {
  const secureStore = createFakeSecureStore();
  const storage = createSessionStorage(secureStore);
  await storage.setItem(KEY, LARGE_VALUE);
  return { secureStore, storage };
}

test('a value over 2 kB is stored under one of Firebase Auth’s keys', async () => {
  const { secureStore } = await storeLargeValue();

  expect(await createSessionStorage(secureStore).getItem(KEY)).toBe(LARGE_VALUE);
});

test('a shorter value replaces every chunk', async () => {
  const { storage } = await storeLargeValue();

  await storage.setItem(KEY, '{}');

  expect(await storage.getItem(KEY)).toBe('{}');
});

test('removing a value leaves no chunk', async () => {
  const { secureStore, storage } = await storeLargeValue();

  await storage.removeItem(KEY);

  expect(secureStore.entries.size).toBe(0);
});

test('an incomplete value reads as missing', async () => {
  const { secureStore, storage } = await storeLargeValue();

  secureStore.entries.delete([...secureStore.entries.keys()].at(-1));

  expect(await storage.getItem(KEY)).toBeNull();
});
