import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import type { GeneratedProject, PrebuildAssertion } from '../generatedProject';

const XCODE_PROJECT = 'ios/Duskwell.xcodeproj/project.pbxproj';
const APPLE_LIBRARY = 'react-native-watch-connectivity';

function listFileNames({ rootDirectory }: GeneratedProject, directory: string): string[] {
  return readdirSync(path.join(rootDirectory, directory), { recursive: true, encoding: 'utf8' });
}

function runAutolinking(project: GeneratedProject, command: string, platform: string): string {
  return project.runTool('expo-modules-autolinking', [command, '--platform', platform, '--json']);
}

function listLinkedLibraries(project: GeneratedProject, platform: string): string[] {
  const output = runAutolinking(project, 'react-native-config', platform);
  return Object.keys((JSON.parse(output) as { dependencies: object }).dependencies);
}

/** The `R.type.name` references in the Wear OS app's Kotlin, as `type/name`. */
function listResourceReferences(project: GeneratedProject): string[] {
  const sourceDirectory = 'watch/wear/src/main/java/app/duskwell/wear';
  const sources = listFileNames(project, sourceDirectory).map((file) =>
    project.readFile(path.join(sourceDirectory, file)),
  );
  const matches = sources.join('\n').matchAll(/\bR\.(\w+)\.(\w+)/g);
  return [...matches].map(([, type, name]) => `${type}/${name}`);
}

export const assertions: PrebuildAssertion[] = [
  {
    title: 'the Xcode project has a watchOS target built from watch/apple',
    verify({ readFile }) {
      const project = readFile(XCODE_PROJECT);
      assert.match(project, /SDKROOT = watchos;/);
      assert.match(project, /PRODUCT_BUNDLE_IDENTIFIER = "?app\.duskwell\.watchkitapp"?;/);
      assert.match(project, /INFOPLIST_FILE = "?\.\.\/watch\/apple\/Info\.plist"?;/);
    },
  },
  {
    title: 'the iPhone app embeds the watch app as its companion',
    verify({ readFile }) {
      const project = readFile(XCODE_PROJECT);
      assert.match(project, /DuskwellWatch\.app in Embed Watch Content/);
      assert.match(project, /WKCompanionAppBundleIdentifier = "?app\.duskwell"?;/);
    },
  },
  {
    title: 'the Apple Watch app has an icon',
    verify: ({ readFile }) =>
      assert.match(readFile('watch/apple/Assets.xcassets/AppIcon.appiconset/Contents.json'), /png/),
  },
  {
    title: 'the Gradle project includes the Wear OS app',
    verify({ readFile, rootDirectory }) {
      const declaration = /include ':wear'\nproject\(':wear'\)\.projectDir = .*'(.+)'\)/;
      const [, directory] = declaration.exec(readFile('android/settings.gradle')) ?? [];
      assert.ok(directory, 'android/settings.gradle does not declare :wear.');
      assert.ok(existsSync(path.join(rootDirectory, 'android', directory, 'build.gradle')));
    },
  },
  {
    title: 'every resource that the Wear OS app names exists',
    verify(project) {
      const resources = ['watch/wear/src/main/res', 'android/wear-resources']
        .flatMap((directory) => listFileNames(project, directory))
        .map((file) => file.replace(/-nodpi|\.\w+$/g, ''));
      const references = [...listResourceReferences(project), 'drawable/launcher_foreground'];
      assert.deepEqual(
        references.filter((reference) => !resources.includes(reference)),
        [],
      );
    },
  },
  {
    title: 'the Android app links the Data Layer module',
    verify: (project) =>
      assert.match(runAutolinking(project, 'resolve', 'android'), /\.WearDataLayerModule"/),
  },
  {
    title: 'only the iPhone app links WatchConnectivity',
    verify(project) {
      assert.ok(listLinkedLibraries(project, 'ios').includes(APPLE_LIBRARY));
      assert.ok(!listLinkedLibraries(project, 'android').includes(APPLE_LIBRARY));
    },
  },
];
