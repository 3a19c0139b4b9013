import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { ImportFile } from '@/domain/imports/files/readImportFiles';

import type { FilePicker } from './filePicker';

function toImportFile({ name, size, uri }: DocumentPickerAsset): ImportFile {
  const file = new File(uri);
  return { name, sizeBytes: size ?? file.size, readText: () => file.text() };
}

/** On both platforms, `copyToCacheDirectory` puts the picker's copies in this directory. */
async function removeTemporaryFiles(): Promise<void> {
  const directory = new Directory(Paths.cache, 'DocumentPicker');
  if (directory.exists) directory.delete();
}

export const systemFilePicker: FilePicker = {
  async openFiles({ isMultiple }, read) {
    try {
      // Every type is offered, because storage providers disagree on the MIME type of a CSV file.
      const { assets } = await getDocumentAsync({
        multiple: isMultiple,
        copyToCacheDirectory: true,
      });
      const [firstFile, ...otherFiles] = (assets ?? []).map(toImportFile);
      return firstFile ? await read([firstFile, ...otherFiles]) : null;
    } finally {
      // A failed removal must not replace the result of `read`. The next call repeats it.
      await removeTemporaryFiles().catch(() => undefined);
    }
  },

  removeTemporaryFiles,
};
