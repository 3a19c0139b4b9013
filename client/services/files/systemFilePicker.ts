import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { ImportFile } from '@/domain/imports/files/readImportFiles';

import type { FilePicker } from './filePicker';

function toImportFile({ name, size, uri }: DocumentPickerAsset): ImportFile {
  const file = new File(uri);
  return { name, sizeBytes: size ?? file.size, readText: () => file.text() };
}

export const systemFilePicker: FilePicker = {
  async openFiles({ isMultiple }, read) {
    // Every type is offered, because storage providers disagree on the MIME type of a CSV file.
    const { assets } = await getDocumentAsync({ multiple: isMultiple, copyToCacheDirectory: true });
    const [firstFile, ...otherFiles] = (assets ?? []).map(toImportFile);
    if (!assets || !firstFile) return null;
    try {
      return await read([firstFile, ...otherFiles]);
    } finally {
      // These are the picker's copies in the cache directory, not the user's files.
      const copies = assets.map(({ uri }) => new File(uri));
      copies.filter((copy) => copy.exists).forEach((copy) => copy.delete());
    }
  },
};
