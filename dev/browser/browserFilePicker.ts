import type { FilePicker } from '@/services/files/filePicker';

function chooseFiles(isMultiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: isMultiple,
  });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  async openFiles({ isMultiple }, read) {
    const [firstFile, ...otherFiles] = (await chooseFiles(isMultiple)).map((file) => ({
      name: file.name,
      sizeBytes: file.size,
      readText: () => file.text(),
    }));
    return firstFile ? read([firstFile, ...otherFiles]) : null;
  },
  removeTemporaryFiles: () => Promise.resolve(),
};
