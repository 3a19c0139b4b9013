import type { ImportFile } from '@/domain/imports/files/readImportFiles';

/** The system's document picker. */
export interface FilePicker {
  /**
   * Lets the user choose files, and resolves to what `read` makes of them, or to null when the
   * user cancels. The files are readable only until `read` settles.
   */
  openFiles: <Result>(
    options: { isMultiple: boolean },
    read: (files: [ImportFile, ...ImportFile[]]) => Promise<Result>,
  ) => Promise<Result | null>;
  /** Removes the copies that remain in the cache directory when the app is closed during `read`. */
  removeTemporaryFiles: () => Promise<void>;
}
