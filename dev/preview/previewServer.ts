import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Browser } from 'playwright-core';
import sirv from 'sirv';

import { PREVIEW_DIRECTORY } from './buildPreview';
import { launchChromium } from './chromium';

export interface PreviewServer {
  url: string;
  browser: Browser;
  close: () => Promise<void>;
}

/** Serves the built preview on a free loopback port, and starts a browser for it. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const browser = await launchChromium();
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    browser,
    async close() {
      await browser.close();
      server.close();
    },
  };
}
