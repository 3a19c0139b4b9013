import assert from 'node:assert/strict';

import type { PrebuildAssertion } from '../generatedProject';

const ENTITLEMENTS = 'ios/Duskwell/Duskwell.entitlements';
const INFO_PLIST = 'ios/Duskwell/Info.plist';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const MAIN_ACTIVITY = 'android/app/src/main/java/app/duskwell/MainActivity.kt';

export const assertions: PrebuildAssertion[] = [
  {
    title: 'the iPhone app has the HealthKit entitlement',
    verify: ({ readFile }) =>
      assert.match(readFile(ENTITLEMENTS), /com\.apple\.developer\.healthkit<\/key>\s*<true\/>/),
  },
  {
    title: 'the iPhone app has no background delivery',
    verify: ({ readFile }) => assert.doesNotMatch(readFile(ENTITLEMENTS), /background-delivery/),
  },
  {
    title: 'the iPhone app explains reading health data, and does not ask to write it',
    verify({ readFile }) {
      const infoPlist = readFile(INFO_PLIST);
      assert.match(infoPlist, /NSHealthShareUsageDescription<\/key>\s*<string>Duskwell reads/);
      assert.doesNotMatch(infoPlist, /NSHealthUpdateUsageDescription/);
    },
  },
  {
    title: 'the Android app declares exactly four health permissions, all for reading',
    verify({ readFile }) {
      const matches = readFile(MANIFEST).matchAll(/android\.permission\.health\.(\w+)/g);
      assert.deepEqual([...matches].map(([, name]) => name).sort(), [
        'READ_HEALTH_DATA_HISTORY',
        'READ_HEART_RATE',
        'READ_OXYGEN_SATURATION',
        'READ_SLEEP',
      ]);
    },
  },
  {
    title: 'the Android app requires API level 26',
    verify: ({ readFile }) =>
      assert.match(readFile('android/gradle.properties'), /^android\.minSdkVersion=26$/m),
  },
  {
    title: 'the Android app accepts both rationale intents',
    verify({ readFile }) {
      assert.match(readFile(MANIFEST), /androidx\.health\.ACTION_SHOW_PERMISSIONS_RATIONALE/);
      assert.match(readFile(MANIFEST), /android\.intent\.action\.VIEW_PERMISSION_USAGE/);
    },
  },
  {
    title: 'a rationale intent becomes the privacy link, on launch and while running',
    verify({ readFile }) {
      const source = readFile(MAIN_ACTIVITY);
      assert.match(source, /Uri\.parse\("duskwell:\/\/privacy"\)/);
      assert.match(
        source,
        /fun onCreate[^}]*redirectHealthRationale\(intent\)[^}]*super\.onCreate/,
      );
      assert.match(source, /redirectHealthRationale\(intent\)\s*super\.onNewIntent/);
    },
  },
];
