import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { ScreenshotFlow } from './screenshotFlow';

const FLOW_DIRECTORY = path.join(__dirname, 'flows');

export function listFlowGroups(): string[] {
  return readdirSync(FLOW_DIRECTORY).map((file) => path.basename(file, '.ts'));
}

export async function loadFlows(group: string): Promise<ScreenshotFlow[]> {
  const { flows }: { flows: ScreenshotFlow[] } = await import(
    path.join(FLOW_DIRECTORY, `${group}.ts`)
  );
  return flows;
}
