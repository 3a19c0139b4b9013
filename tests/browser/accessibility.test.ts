import { openPhone } from '@dev/preview/previewPhone';
import { SETTLE_MS } from '@dev/screenshots/camera';
import { listFlowGroups, loadFlows } from '@dev/screenshots/flowGroups';

import { auditPage } from './support/auditPage';
import { setUpPreviewServer } from './support/setUpPreviewServer';

const GROUP_TIMEOUT_MS = 900_000;

const getServer = setUpPreviewServer();

test.each(listFlowGroups())(
  'every state in the %s screenshots passes the accessibility audit',
  async (group) => {
    const faults = [];

    for (const { run, ...options } of await loadFlows(group)) {
      // Text in mid-fade has no meaningful contrast, so motion is always reduced here.
      const phone = await openPhone(getServer(), { ...options, hasMotion: false });
      async function audit(stateName) {
        await phone.page.waitForTimeout(SETTLE_MS);
        faults.push(...(await auditPage(phone.page)).map((fault) => `${stateName}: ${fault}`));
      }
      await run({ ...phone, capture: audit, captureFullHeight: audit });
      await phone.page.context().close();
    }

    expect(faults).toEqual([]);
  },
  GROUP_TIMEOUT_MS,
);
