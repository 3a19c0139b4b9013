import { startPreviewServer } from '@dev/preview/previewServer';

/** Starts the preview for this test file. Returns a function that gives the running server. */
export function setUpPreviewServer() {
  let server;
  beforeAll(async () => {
    server = await startPreviewServer();
  });
  afterEach(() => Promise.all(server.browser.contexts().map((context) => context.close())));
  afterAll(() => server.close());
  return () => server;
}
