import type { FilePicker } from '@/services/files/filePicker';

export interface FakeFile {
  name: string;
  text: string;
  sizeBytes?: number;
}

export interface FakeFilePicker extends FilePicker {
  /** What the user chooses from now on. Without files, the user cancels. */
  selectFiles: (...files: FakeFile[]) => void;
}

export function createFakeFilePicker(): FakeFilePicker {
  let selection: FakeFile[] = [];
  return {
    selectFiles(...files) {
      selection = files;
    },
    async openFiles(_options, read) {
      const [firstFile, ...otherFiles] = selection.map(({ name, text, sizeBytes }) => ({
        name,
        sizeBytes: sizeBytes ?? text.length,
        readText: async () => text,
      }));
      return firstFile ? read([firstFile, ...otherFiles]) : null;
    },
    removeTemporaryFiles: () => Promise.resolve(),
  };
}
