import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** Keeps Expo's command line from contacting its servers. */
export const EXPO_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
