import type { RefObject } from 'react';
import type { HostInstance } from 'react-native';

interface TextFile {
  name: string;
  mimeType: 'text/csv' | 'application/json';
  text: string;
}

/** The system share sheet. A method rejects when its content did not reach the sheet. */
export interface ShareSheet {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: TextFile) => Promise<void>;
  /** Shares a PNG capture of a mounted view, which must set `collapsable={false}`. */
  shareView: (view: RefObject<HostInstance | null>, name: string) => Promise<void>;
  /** Removes the files that earlier shares left in the cache directory. */
  removeTemporaryFiles: () => Promise<void>;
}
