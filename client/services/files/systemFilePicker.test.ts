import { getDocumentAsync } from 'expo-document-picker';

import { systemFilePicker } from './systemFilePicker';

const mockDeleteDirectory = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: jest.fn(),
  Directory: jest.fn((...segments) => ({
    exists: true,
    delete: () => mockDeleteDirectory(segments.join('/')),
  })),
}));

const ASSET = { name: 'sleep.csv', size: 10, uri: 'cache/DocumentPicker/1.csv' };

beforeEach(() => {
  mockDeleteDirectory.mockReset();
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
});

test('the copies are removed only after the read has settled', async () => {
  const countDeletions = async () => {
    await Promise.resolve();
    return mockDeleteDirectory.mock.calls.length;
  };

  const countDuringRead = await systemFilePicker.openFiles({ isMultiple: true }, countDeletions);

  expect([countDuringRead, mockDeleteDirectory.mock.calls]).toEqual([
    0,
    [['cache/DocumentPicker']],
  ]);
});

test('the copies are removed when the picker fails part of the way', async () => {
  getDocumentAsync.mockRejectedValue(new Error('Copy failed'));

  await expect(systemFilePicker.openFiles({ isMultiple: true }, jest.fn())).rejects.toThrow();

  expect(mockDeleteDirectory).toHaveBeenCalled();
});

test('a failed removal does not discard the result', async () => {
  mockDeleteDirectory.mockImplementation(() => {
    throw new Error('Delete failed');
  });

  const name = await systemFilePicker.openFiles({ isMultiple: true }, async ([file]) => file.name);

  expect(name).toBe('sleep.csv');
});
