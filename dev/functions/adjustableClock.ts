import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

import type { Clock } from '../../server/services';

interface AdjustableClock extends Clock {
  /** The clock keeps running from `now`. Null restores system time. */
  setCurrentTime(now: Date | null): void;
}

/** Keeps its offset in the file `offsetPath`, because each function runs in its own process. */
export function createAdjustableClock(offsetPath: string): AdjustableClock {
  return {
    getCurrentTime() {
      const offsetMs = existsSync(offsetPath) ? Number(readFileSync(offsetPath, 'utf8')) : 0;
      return new Date(Date.now() + offsetMs);
    },
    setCurrentTime(now) {
      // The rename is atomic, so a concurrent reader never sees an empty file.
      const temporaryPath = `${offsetPath}.${process.pid}`;
      writeFileSync(temporaryPath, String(now ? now.getTime() - Date.now() : 0));
      renameSync(temporaryPath, offsetPath);
    },
  };
}
