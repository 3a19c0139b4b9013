import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { CALLABLES } from '@shared/callables';

import { createReceipt, createUser } from './support/clients';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/** Evaluates `expression` in a process that has loaded the deployable bundle as `functions`. */
function evaluateInBundle(expression: string): unknown {
  const script = `const functions = require('.');
    Promise.resolve(${expression}).then((value) => console.log(JSON.stringify(value)));`;
  const options = { cwd: SERVER_DIRECTORY, encoding: 'utf8' } as const;
  return JSON.parse(execFileSync(process.execPath, ['--eval', script], options));
}

beforeAll(() => {
  execFileSync('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY, stdio: 'pipe' });
});

test('the bundle exports the production functions and no others', () => {
  expect(evaluateInBundle('Object.keys(functions).sort()')).toEqual(
    [...Object.keys(CALLABLES), 'expireBattles', 'serveInvitePage'].sort(),
  );
});

test('the bundle contains no module from dev/', () => {
  const bundle = readFileSync(path.join(SERVER_DIRECTORY, 'dist/index.js'), 'utf8');
  const modulePaths = bundle.match(/(?<=^\/\/ )\S+\.ts$/gm);
  expect(modulePaths).toContain('../shared/plans.ts');
  expect(modulePaths).not.toContainEqual(expect.stringContaining('dev/'));
});

test("the production verifier refuses the fake's receipt", async () => {
  const { uid } = await createUser();
  const request = JSON.stringify({ auth: { uid }, data: { receipt: createReceipt() } });
  expect(
    evaluateInBundle(`functions.syncEntitlement.run(${request}).catch((error) => error.details)`),
  ).toEqual({ reason: 'invalidReceipt' });
});
