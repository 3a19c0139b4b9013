import { MAX_EXCHANGES_PER_MONTH } from '@/stores/coach/chatHistory';

import type { PreviewPhone } from '../../preview/previewPhone';
import { SCENARIOS } from '../../scenarios/scenarios';
import type { ScreenshotFlow } from '../screenshotFlow';

const INPUT_NAME = 'Ask about your sleep';

async function ask({ page, press }: PreviewPhone, text: string): Promise<void> {
  await page.getByRole('textbox', { name: INPUT_NAME }).fill(text);
  await press('Send');
}

async function turnOnCloudMode({ press }: PreviewPhone): Promise<void> {
  await press('Coach');
  await press('Cloud');
  await press('Turn on cloud mode');
}

async function openBrief({ page, press }: PreviewPhone): Promise<void> {
  await press('Today');
  await press(/^Last night/);
  await page.getByTestId('brief-text').evaluate((text) => text.scrollIntoView({ block: 'center' }));
}

/** Copies the month's first exchange until the month is at its limit. */
async function fillMonth({ page }: PreviewPhone): Promise<void> {
  const key = 'duskwell/1/coachExchanges/2027-01';
  const storedText = await page.evaluate((name) => devControls.services.storage.getItem(name), key);
  const [exchange] = JSON.parse(storedText ?? '[]') as object[];
  const exchanges = Array.from({ length: MAX_EXCHANGES_PER_MONTH }, (_, index) => ({
    ...exchange,
    id: `${index}`,
  }));
  await page.evaluate((entry) => devControls.services.storage.setItem(entry.key, entry.text), {
    key,
    text: JSON.stringify(exchanges),
  });
}

/** The list renders more messages as it scrolls, which moves its top until the first one is in. */
async function scrollToOldestMessage({ page }: PreviewPhone): Promise<void> {
  const caption = page.getByText(/^The chat keeps your latest/);
  const dayLabel = page.getByText('Today', { exact: true }).filter({ visible: true });
  // The tab bar has the same word.
  for (let scrollCount = 0; scrollCount < 100 && (await dayLabel.count()) < 2; scrollCount += 1) {
    await caption.evaluate((text) => text.scrollIntoView());
    await page.waitForTimeout(100);
  }
  await caption.evaluate((text) => text.scrollIntoView({ block: 'center' }));
}

export const flows: ScreenshotFlow[] = [
  {
    scenario: SCENARIOS.thirtyNights,
    async run(phone) {
      const { page, press, capture, updateSettings } = phone;
      await press('Coach');
      await phone.waitForText('How did I sleep?');
      await capture('welcome');
      await press('Is coffee hurting my sleep?');
      await capture('habit');
      const questions = {
        week: 'How was my week?',
        unknown: 'who won the match',
        medication: 'how much melatonin should i take',
        'self-harm': 'i dont want to be here anymore',
      };
      for (const [name, text] of Object.entries(questions)) {
        await ask(phone, text);
        await capture(name);
      }
      await updateSettings({ storageFault: 'writes' });
      await ask(phone, 'Why do I wake up?');
      await page.getByRole('textbox', { name: INPUT_NAME }).fill('I lie awake. '.repeat(22));
      await capture('save-failed');
      await updateSettings({ storageFault: 'none' });
      await press('Try again');
      await press('Clear chat');
      await capture('clear');
    },
  },
  {
    scenario: SCENARIOS.poorSleeper,
    async run(phone) {
      const { press, capture, updateSettings } = phone;
      await press('Coach');
      await press('Cloud');
      await capture('consent');
      await press('Show the full request');
      await capture('consent-request');
      await press('Turn on cloud mode');
      await ask(phone, 'Why am I so tired?');
      await capture('cloud');
      for (const network of ['offline', 'timeout', 'serverFault'] as const) {
        await updateSettings({ network });
        await ask(phone, 'How long did I sleep last week?');
        await capture(`fallback-${network}`);
      }
      await openBrief(phone);
      await updateSettings({ network: 'offline' });
      await press('Regenerate');
      await capture('brief-offline');
      await updateSettings({ network: 'online' });
      await press('Regenerate');
      await capture('brief-cloud');
      await press('Close');
      await press('Coach');
      await ask(phone, 'Are naps bad?');
      await ask(phone, 'When should I go to bed?');
      await capture('allowance-spent');
      await updateSettings({ network: 'pending' });
      await ask(phone, 'Do I snore?');
      await capture('typing');
      await press('Today');
      await press('Settings');
      await capture('settings');
      await press('What cloud mode sends');
      await capture('settings-disclosure');
    },
  },
  {
    scenario: SCENARIOS.daySleeper,
    time: '2027-01-11T17:00:00+01:00',
    isPremium: true,
    async run(phone) {
      await turnOnCloudMode(phone);
      await ask(phone, 'How did I sleep?');
      await phone.capture('premium');
      for (const refusal of ['burstLimitReached', 'dailyCapReached'] as const) {
        await phone.page.evaluate((error) => {
          devControls.services.backend.handlers.coachReply = () => ({ error });
        }, refusal);
        await ask(phone, 'Are naps bad?');
        await phone.capture(`fallback-${refusal}`);
      }
      await phone.updateSettings({ network: 'pending' });
      await openBrief(phone);
      await phone.capture('brief-upgrading');
    },
  },
  {
    scenario: SCENARIOS.empty,
    async run({ page, press, capture, updateSettings, waitForText }) {
      await waitForText('Log your first night');
      await updateSettings({ storageFault: 'reads' });
      await press('Coach');
      await waitForText('This didn’t load');
      await capture('load-failed');
      await updateSettings({ storageFault: 'none' });
      await press('Try again');
      await capture('no-nights');
      await press('Today');
      await press('Settings');
      await press(/^About you/);
      await page.getByLabel('Birth year').fill('2012');
      await press('Save');
      await capture('settings-under-18');
      await press('Back');
      await press('Coach');
      await press('Cloud');
      await capture('under-18');
    },
  },
  {
    scenario: SCENARIOS.thirtyNights,
    settings: { backend: 'none' },
    async run(phone) {
      await phone.press('Coach');
      await ask(phone, 'hello');
      await phone.waitForText('On this phone');
      await phone.press('Cloud');
      await phone.capture('cloud-unavailable');
      await fillMonth(phone);
      await phone.restart();
      await phone.press('Coach');
      await phone.waitForText('On this phone');
      await scrollToOldestMessage(phone);
      await phone.capture('full-month');
    },
  },
];
