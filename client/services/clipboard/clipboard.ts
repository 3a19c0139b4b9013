export interface Clipboard {
  /** Resolves to an empty string when there is no text, or the user denies access. */
  readText: () => Promise<string>;
  writeText: (text: string) => Promise<void>;
}
