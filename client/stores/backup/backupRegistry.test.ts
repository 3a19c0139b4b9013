import { readdirSync } from 'node:fs';
import path from 'node:path';

import { findBackedUpDocument, isPerPhoneKey } from './backupRegistry';

const STORE_DIRECTORY = path.join(__dirname, '..');

/** The key of each document, and one key of each collection, that a store module exports. */
function listDeclaredKeys() {
  return readdirSync(STORE_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.ts') && !file.endsWith('.test.ts'))
    .flatMap((file) => Object.values(jest.requireActual(path.join(STORE_DIRECTORY, file))))
    .map((value) => value?.getMonthDocument?.('2027-01') ?? value)
    .filter((value) => value?.schema && value.key)
    .map(({ key }) => key);
}

test('the scan finds documents and collections', () => {
  expect(listDeclaredKeys()).toEqual(expect.arrayContaining(['profile', 'nights/2027-01']));
});

test('every document is either backed up or per-phone, and not both', () => {
  const misfiledKeys = listDeclaredKeys().filter(
    (key) => (findBackedUpDocument(key) !== undefined) === isPerPhoneKey(key),
  );

  expect(misfiledKeys).toEqual([]);
});
