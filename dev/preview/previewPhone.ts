import type { Page } from 'playwright-core';

import type { PreviewServer } from './previewServer';
import type { DevControls } from '../app/devControls';
import type { DevSettings } from '../fakes/devSettings';
import { createFakeEntitlement } from '../fakes/fakeBilling';
import type { Scenario } from '../scenarios/scenarios';

declare global {
  /** Defined in the page by the dev entry. */
  const devControls: DevControls;
}

export interface PhoneOptions {
  /** Null, the default, is a fresh install. */
  scenario?: Scenario | null;
  /** An ISO 8601 instant. */
  time?: string;
  isPremium?: boolean;
  settings?: Partial<DevSettings>;
  viewport?: { width: number; height: number };
  locale?: string;
  timeZone?: string;
  /** Animations are skipped unless this is set. */
  hasMotion?: boolean;
}

export interface PreviewPhone {
  page: Page;
  /** Uncaught exceptions and console errors. */
  errors: string[];
  /** Presses the topmost button, radio, tab or switch with this accessible name. */
  press: (name: string | RegExp) => Promise<void>;
  /** Opens the picker behind the button `name`, and chooses `value` (HH:mm or YYYY-MM-DD). */
  pick: (name: string | RegExp, value: string) => Promise<void>;
  waitForText: (text: string | RegExp) => Promise<void>;
  updateSettings: (changes: Partial<DevSettings>) => Promise<void>;
  /** Closes and reopens the app, at `time` if given. */
  restart: (time?: string) => Promise<void>;
}

const DEFAULT_TIME = '2027-01-11T08:10:00+01:00';
const SAFE_AREAS = { notched: { top: 47, bottom: 34 }, classic: { top: 20, bottom: 0 } };

/** Opens the preview in a new browser profile with a phone's size and safe areas. */
export async function openPhone(
  server: PreviewServer,
  options: PhoneOptions = {},
): Promise<PreviewPhone> {
  const { scenario = null, time = DEFAULT_TIME, viewport = { width: 390, height: 844 } } = options;
  const context = await server.browser.newContext({
    viewport,
    deviceScaleFactor: 2,
    locale: options.locale ?? 'en-GB',
    timezoneId: options.timeZone ?? 'Europe/Berlin',
    reducedMotion: options.hasMotion ? 'no-preference' : 'reduce',
  });
  const page = await context.newPage();
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  const protocol = await context.newCDPSession(page);
  await protocol.send('Emulation.setSafeAreaInsetsOverride', {
    insets: viewport.height > 700 ? SAFE_AREAS.notched : SAFE_AREAS.classic,
  });
  await page.goto(server.url);
  await page.addStyleTag({ content: '[data-testid="dev-menu-handle"] { display: none }' });
  await page.waitForFunction(() => 'devControls' in globalThis);

  const phone = createPhone(page, errors);
  await phone.updateSettings({
    clockOffsetMs: Date.parse(time) - Date.now(),
    purchase: options.isPremium ? createFakeEntitlement('year', new Date(time)) : null,
    backend: 'fake',
    ...options.settings,
  });
  await page.evaluate((value) => devControls.loadScenario(value), scenario);
  return phone;
}

function createPhone(page: Page, errors: string[]): PreviewPhone {
  async function press(name: string | RegExp): Promise<void> {
    const match = { name, exact: true };
    await page
      .getByRole('button', match)
      .or(page.getByRole('radio', match))
      .or(page.getByRole('tab', match))
      .or(page.getByRole('switch', match))
      .last()
      .click();
  }

  const updateSettings: PreviewPhone['updateSettings'] = (changes) =>
    page.evaluate((value) => devControls.settings.setState(value), changes);

  return {
    page,
    errors,
    press,
    updateSettings,
    async pick(name, value) {
      await press(name);
      await page.getByLabel('Picker value').fill(value);
      await press('Done');
    },
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    async restart(time) {
      if (time) await updateSettings({ clockOffsetMs: Date.parse(time) - Date.now() });
      await page.evaluate(() => devControls.restart());
    },
  };
}
