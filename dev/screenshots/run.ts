import { rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createCamera } from './camera';
import { writeContactSheets } from './contactSheet';
import { listFlowGroups, loadFlows } from './flowGroups';
import { buildPreview } from '../preview/buildPreview';
import { openPhone } from '../preview/previewPhone';
import { startPreviewServer, type PreviewServer } from '../preview/previewServer';
import { REPOSITORY_ROOT } from '../tools/environment';

const { values: options, positionals: requestedGroups } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: 'string', default: '390x844' },
    'text-scale': { type: 'string', default: '1' },
    'skip-build': { type: 'boolean', default: false },
  },
});
const [width = 0, height = 0] = options.size.split('x').map(Number);
const textScale = Number(options['text-scale']);
const variant = textScale === 1 ? options.size : `${options.size}-text-${textScale}`;
const outputDirectory = path.join(REPOSITORY_ROOT, 'screenshots', variant);

async function captureGroup(server: PreviewServer, group: string): Promise<void> {
  const groupDirectory = path.join(outputDirectory, group);
  const screenshotPaths: string[] = [];
  rmSync(groupDirectory, { recursive: true, force: true });

  function getPath(name: string): string {
    const screenshotPath = path.join(groupDirectory, `${name}.png`);
    screenshotPaths.push(screenshotPath);
    return screenshotPath;
  }

  for (const { run, ...phoneOptions } of await loadFlows(group)) {
    const phone = await openPhone(server, { viewport: { width, height }, ...phoneOptions });
    const camera = createCamera(phone.page, { getPath, textScale });
    await run({ ...phone, ...camera }).catch(async (error: unknown) => {
      console.error(`A flow of "${group}" failed.`, error);
      process.exitCode = 1;
      await camera.capture(`failure-${screenshotPaths.length}`);
    });
    for (const error of new Set(phone.errors)) console.warn(`${group}: page error: ${error}`);
    await phone.page.context().close();
  }

  await writeContactSheets(server.browser, screenshotPaths, path.join(groupDirectory, 'sheet'));
  console.log(`${screenshotPaths.length} screenshots in ${path.relative('.', groupDirectory)}`);
}

async function main(): Promise<void> {
  if (!options['skip-build']) buildPreview();
  const server = await startPreviewServer();
  try {
    for (const group of requestedGroups.length > 0 ? requestedGroups : listFlowGroups()) {
      await captureGroup(server, group);
    }
  } finally {
    await server.close();
  }
}

void main();
