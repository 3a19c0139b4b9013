import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { EXPO_ENVIRONMENT, REPOSITORY_ROOT } from '../tools/environment';

export const PREVIEW_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/dist');

/** Exports the dev entry for the browser, into `PREVIEW_DIRECTORY`. */
export function buildPreview(): void {
  execFileSync('npx', ['expo', 'export', 'dev', '--platform', 'web'], {
    cwd: REPOSITORY_ROOT,
    stdio: 'inherit',
    env: { ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
  });
}
