import { openPhone } from '@dev/preview/previewPhone';
import { SCENARIOS } from '@dev/scenarios/scenarios';

import { setUpPreviewServer } from './support/setUpPreviewServer';

const getServer = setUpPreviewServer();

test('a new user onboards, logs a night, and finds it after a reload', async () => {
  const { page, press, waitForText, errors } = await openPhone(getServer(), { hasMotion: true });
  await press('Get started');
  await page.getByLabel('Birth year').fill('1992');
  for (const name of ['Next', 'Next', 'Next', 'Not now']) await press(name);
  for (const name of ['Log last night', 'Same as usual', 'Save night']) await press(name);
  await waitForText('Morning review');

  await page.reload();

  const summary = page.getByRole('button', { name: /^Last night/ });
  expect(await summary.getAttribute('aria-label')).toMatch(/score 95, 7\sh\s37\smin asleep/);
  expect(errors).toEqual([]);
});

test('dragging the dial’s handle to the right of the face sets 06:00', async () => {
  const { page, press } = await openPhone(getServer(), { scenario: SCENARIOS.empty });
  await press('Log last night');
  const handle = page.getByLabel('Wake time dial');
  const dial = await handle
    .locator('xpath=ancestor::div[./*[local-name()="svg"]][1]')
    .boundingBox();

  await handle.hover();
  await page.mouse.down();
  await page.mouse.move(dial.x + dial.width - 20, dial.y + dial.height / 2, { steps: 12 });
  await page.mouse.up();

  expect(await handle.getAttribute('aria-valuetext')).toBe('06:00');
});

test('History pages back through the months as it scrolls', async () => {
  const { page, press } = await openPhone(getServer(), {
    scenario: { dayCount: 150 },
    isPremium: true,
  });
  await press(/^History/);
  const oldestNight = page.getByRole('button', { name: /^Sat,? 15 Aug, score/ });

  await page.getByTestId('history-list').hover();
  let hasReachedOldest = false;
  for (let scrollCount = 0; scrollCount < 200 && !hasReachedOldest; scrollCount += 1) {
    await page.mouse.wheel(0, 700);
    await page.waitForTimeout(100);
    hasReachedOldest = await oldestNight.isVisible();
  }

  expect(hasReachedOldest).toBe(true);
});
