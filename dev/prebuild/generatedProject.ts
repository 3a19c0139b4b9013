import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { EXPO_ENVIRONMENT, REPOSITORY_ROOT } from '../tools/environment';

/** A copy of the repository in which `expo prebuild` has written `ios/` and `android/`. */
export interface GeneratedProject {
  rootDirectory: string;
  /** `relativePath` starts at `rootDirectory`. */
  readFile: (relativePath: string) => string;
  /** Runs an installed command line tool in `rootDirectory`, and returns its standard output. */
  runTool: (name: string, args: string[]) => string;
}

/** Each file in `assertions/` exports a list of these as `assertions`. */
export interface PrebuildAssertion {
  title: string;
  /** Throws when the assertion does not hold. */
  verify: (project: GeneratedProject) => void | Promise<void>;
}

/** Tracked and new files, without those that git ignores. */
function listSourceFiles(): string[] {
  const args = ['ls-files', '-z', '--cached', '--others', '--exclude-standard'];
  return execFileSync('git', args, { cwd: REPOSITORY_ROOT, encoding: 'utf8' })
    .split('\0')
    .filter((file) => file !== '' && existsSync(path.join(REPOSITORY_ROOT, file)));
}

/** Prebuild edits `package.json` and the watch target's directory, so it runs in a copy. */
export function generateProject(rootDirectory: string): GeneratedProject {
  for (const file of listSourceFiles()) {
    cpSync(path.join(REPOSITORY_ROOT, file), path.join(rootDirectory, file));
  }
  const modulesDirectory = path.join(rootDirectory, 'node_modules');
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), modulesDirectory);

  const project: GeneratedProject = {
    rootDirectory,
    readFile: (relativePath) => readFileSync(path.join(rootDirectory, relativePath), 'utf8'),
    runTool: (name, args) =>
      execFileSync(path.join(modulesDirectory, '.bin', name), args, {
        cwd: rootDirectory,
        env: { ...EXPO_ENVIRONMENT, CI: '1' },
        encoding: 'utf8',
      }),
  };
  project.runTool('expo', ['prebuild', '--no-install', '--platform', 'all']);
  return project;
}
