import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { generateProject, type GeneratedProject, type PrebuildAssertion } from './generatedProject';

const ASSERTION_DIRECTORY = path.join(__dirname, 'assertions');

const { values: options } = parseArgs({ options: { keep: { type: 'boolean', default: false } } });

async function runAssertionFile(project: GeneratedProject, fileName: string): Promise<void> {
  const { assertions }: { assertions: PrebuildAssertion[] } = await import(
    path.join(ASSERTION_DIRECTORY, fileName)
  );
  for (const { title, verify } of assertions) {
    try {
      await verify(project);
      console.log(`PASS ${fileName}: ${title}`);
    } catch (error) {
      console.error(`FAIL ${fileName}: ${title}\n`, error);
      process.exitCode = 1;
    }
  }
}

async function main(): Promise<void> {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'duskwell-prebuild-'));
  try {
    const project = generateProject(rootDirectory);
    for (const fileName of readdirSync(ASSERTION_DIRECTORY).sort()) {
      await runAssertionFile(project, fileName);
    }
  } finally {
    if (options.keep) console.log(`The generated project is in ${rootDirectory}`);
    else rmSync(rootDirectory, { recursive: true });
  }
}

void main();
