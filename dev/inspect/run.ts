import { computeInsights } from './computeInsights';
import { computeNights } from './computeNights';
import { generateReplies } from './generateReplies';
import { importFiles } from './importFiles';

const COMMANDS = new Map<string, (paths: string[]) => Promise<unknown>>([
  ['compute-nights', computeNights],
  ['compute-insights', computeInsights],
  ['generate-replies', generateReplies],
  ['import-files', importFiles],
]);

async function main(): Promise<void> {
  const [name = '', ...paths] = process.argv.slice(2);
  const command = COMMANDS.get(name);
  if (!command)
    throw new Error(`Usage: npm run inspect -- ${[...COMMANDS.keys()].join('|')} FILE…`);
  console.log(JSON.stringify(await command(paths), null, 2));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
