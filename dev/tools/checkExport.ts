import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sum } from 'simple-statistics';

import { EXPO_ENVIRONMENT, REPOSITORY_ROOT } from './environment';

const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests|server)\//;

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((file) => path.join(directory, file))
    .filter((file) => statSync(file).isFile());
}

/** Exports the production entry, and throws when its source map names a development file. */
function checkExport(platform: string, outputDirectory: string): void {
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory],
    { cwd: REPOSITORY_ROOT, env: EXPO_ENVIRONMENT, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const files = listFiles(outputDirectory);
  const sourceMaps = files.filter((file) => file.endsWith('.map'));
  const sources = sourceMaps.flatMap(
    (file) => (JSON.parse(readFileSync(file, 'utf8')) as { sources: string[] }).sources,
  );
  // This proves that the paths have the form that the pattern expects.
  if (!sources.includes('/client/index.ts'))
    throw new Error(`${platform}: /client/index.ts is missing.`);
  const leakedSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (leakedSources.length > 0) throw new Error(`${platform} bundles ${leakedSources.join(', ')}.`);

  const byteCount = sum(
    files.filter((file) => !sourceMaps.includes(file)).map((file) => statSync(file).size),
  );
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/.`,
  );
}

for (const platform of ['ios', 'android']) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), `duskwell-${platform}-`));
  checkExport(platform, outputDirectory);
  rmSync(outputDirectory, { recursive: true });
}
