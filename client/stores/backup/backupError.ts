const CAUSES = {
  notBackup:
    'is not a Duskwell backup. Choose the file whose name starts with “duskwell-backup”. Files from other trackers, and CSV exports, go through Import in Settings.',
  tooLarge: 'is too large to be a Duskwell backup. Choose the file that Duskwell saved.',
  unreadable: 'could not be opened. Save it to this phone, then choose it again.',
  newerVersion: 'was made by a newer version of Duskwell. Update the app, then try again.',
  damaged: 'is damaged or cut off. Choose another copy, or make a new backup.',
};

/** The file is refused. `message` is for the user and names the cause and the fix. */
export class BackupError extends Error {
  readonly code: keyof typeof CAUSES;

  constructor(code: keyof typeof CAUSES, fileName: string) {
    super(`${fileName} ${CAUSES[code]}`);
    this.name = 'BackupError';
    this.code = code;
  }
}
