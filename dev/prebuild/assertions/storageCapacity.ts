import assert from 'node:assert/strict';

import type { PrebuildAssertion } from '../generatedProject';

export const assertions: PrebuildAssertion[] = [
  {
    title: 'AsyncStorage may grow to 64 MB on Android',
    verify: ({ readFile }) =>
      assert.match(readFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=64$/m),
  },
];
