/** `unsupported` means that this build has no native module. Only Wear OS reports `outOfRange`. */
export type WatchStatus =
  'unsupported' | 'noWatch' | 'appNotInstalled' | 'outOfRange' | 'connected';

/** Carries the JSON texts of `domain/watch/contract.ts` between the phone and its watch. */
export interface WatchConnection {
  getStatus: () => Promise<WatchStatus>;
  /** Replaces the previous state. The system delivers it when the watch is next in range. */
  publishState: (message: string) => Promise<void>;
  /** The commands that have reached the phone. Listing them does not remove them. */
  listCommands: () => Promise<string[]>;
  discardCommands: () => Promise<void>;
  /** Calls `listener` when the status or the commands may have changed. */
  subscribe: (listener: () => void) => () => void;
}

export function isWatchAppInstalled(status: WatchStatus): boolean {
  return status === 'connected' || status === 'outOfRange';
}

export const unsupportedWatchConnection: WatchConnection = {
  getStatus: async () => 'unsupported',
  publishState: async () => undefined,
  listCommands: async () => [],
  discardCommands: async () => undefined,
  subscribe: () => () => undefined,
};
