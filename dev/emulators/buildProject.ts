import { build } from 'esbuild';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { EmulatorSettings } from './settings';
import firebaseConfig from '../../firebase.json';
import serverPackage from '../../server/package.json';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** Writes a Firebase project that serves the dev functions entry, and returns its directory. */
export async function buildProject(settings: EmulatorSettings): Promise<string> {
  const projectDirectory = path.join(__dirname, 'dist', settings.projectId);
  const functionsDirectory = path.join(projectDirectory, 'functions');
  await rm(projectDirectory, { recursive: true, force: true });
  await mkdir(functionsDirectory, { recursive: true });

  const { engines, dependencies } = serverPackage;
  await build({
    entryPoints: [path.join(REPOSITORY_ROOT, 'dev/functions/index.ts')],
    outdir: functionsDirectory,
    bundle: true,
    platform: 'node',
    loader: { '.ttf': 'base64' },
    external: Object.keys(dependencies),
  });
  await writeJson(path.join(functionsDirectory, 'package.json'), { engines, dependencies });
  await writeJson(path.join(projectDirectory, 'firebase.json'), createFirebaseConfig(settings));
  return projectDirectory;
}

function createFirebaseConfig({ host, ports }: EmulatorSettings): object {
  const { firestore, firestoreWebsocket, ...otherPorts } = ports;
  const otherEmulators = Object.entries(otherPorts).map(([name, port]) => [name, { host, port }]);
  return {
    firestore: { rules: path.join(REPOSITORY_ROOT, firebaseConfig.firestore.rules) },
    functions: { source: 'functions' },
    emulators: {
      ...Object.fromEntries(otherEmulators),
      firestore: { host, port: firestore, websocketPort: firestoreWebsocket },
      ui: { enabled: false },
    },
  };
}

function writeJson(filePath: string, value: object): Promise<void> {
  return writeFile(filePath, JSON.stringify(value, null, 2));
}
