/** Every document as parsed JSON, by document key. */
export type DocumentSnapshot = Record<string, unknown>;

export type Migration = (documents: DocumentSnapshot) => DocumentSnapshot;

/** The migration at index i converts format version i + 1 to i + 2. Append only. */
export const MIGRATIONS: Migration[] = [];

export function getFormatVersion(migrations: Migration[]): number {
  return migrations.length + 1;
}

export function migrateDocuments(
  documents: DocumentSnapshot,
  formatVersion: number,
  migrations: Migration[],
): DocumentSnapshot {
  return migrations
    .slice(formatVersion - 1)
    .reduce((snapshot, migrate) => migrate(snapshot), documents);
}
