// Usage: tsx dev/emulators/run.ts                      serves the dev suite until interrupted
//        tsx dev/emulators/run.ts COMMAND [ARGUMENT…]  runs COMMAND against the test suite
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { buildProject } from './buildProject';
import { EMULATOR_SUITES } from './settings';
import { startFakeGemini } from '../fakes/fakeGemini';

const CLI_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  // The emulator starts one Node.js process per parallel request, and 50 by default.
  FUNCTIONS_EMULATOR_PARALLEL: '10',
  // Seconds. The default of 10 is too short on a busy machine.
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
};

function quoteShellWord(word: string): string {
  return `'${word.replaceAll("'", "'\\''")}'`;
}

function createExecArguments(command: string[]): string[] {
  const script = `cd ${quoteShellWord(process.cwd())} && ${command.map(quoteShellWord).join(' ')}`;
  return ['emulators:exec', script, '--log-verbosity', 'QUIET'];
}

/** Resolves to the exit code of the Firebase CLI. */
async function runEmulators(command: string[]): Promise<number> {
  const hasCommand = command.length > 0;
  const settings = hasCommand ? EMULATOR_SUITES.test : EMULATOR_SUITES.dev;
  const cliArguments = [
    ...(hasCommand ? createExecArguments(command) : ['emulators:start']),
    ...['--only', 'auth,firestore,functions', '--project', settings.projectId],
  ];

  await startFakeGemini(settings.geminiPort);

  // A second signal makes the CLI exit without stopping Firestore's Java process. So the CLI gets
  // its own process group, which receives one SIGINT however many signals arrive here.
  const cli = spawn('firebase', cliArguments, {
    cwd: await buildProject(settings),
    env: { ...process.env, ...CLI_ENVIRONMENT },
    stdio: ['inherit', 'pipe', 'inherit'],
    detached: true,
  });
  // The functions SDK logs a DEBUG line for every request, and has no setting to turn that off.
  createInterface(cli.stdout).on('line', (line) => {
    if (!line.includes('"severity":"DEBUG"')) console.log(line);
  });

  let isInterrupted = false;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      if (!isInterrupted && cli.pid !== undefined) process.kill(-cli.pid, 'SIGINT');
      isInterrupted = true;
    });
  }

  await once(cli, 'close').catch((cause: unknown) => {
    throw new Error('Cannot start `firebase`. Install the Firebase CLI and Java.', { cause });
  });
  // The CLI exits with 0 after a clean shutdown, which would report an interrupted test as passed.
  return hasCommand && isInterrupted ? 1 : (cli.exitCode ?? 1);
}

runEmulators(process.argv.slice(2)).then(
  (exitCode) => process.exit(exitCode),
  (error: unknown) => {
    console.error(error);
    process.exit(1);
  },
);
