import { randomUUID } from 'node:crypto';

import { askCoach } from '@/stores/coach/askCoach';
import { grantCloudConsent } from '@/stores/coach/coachSettings';
import { EMULATOR_SUITES } from '@dev/emulators/settings';
import { getFakeGeminiUrl, listGeminiRequests, setGeminiBehavior } from '@dev/fakes/fakeGemini';
import { DEV_DAILY_CAP } from '@dev/functions/devCoach';
import type { CallableResult } from '@shared/callables';
import type { CoachPrompt } from '@shared/coach/prompt';
import { startTestApp } from '@tests/support/headlessApp';

import {
  callFunction,
  createAnonymousUser,
  createClient,
  createPremiumUser,
  runConcurrently,
  type Client,
  type User,
} from './support/clients';
import { findDocumentPaths, setServerTime, writeDocument } from './support/server';

const GEMINI_URL = getFakeGeminiUrl(EMULATOR_SUITES.test.geminiPort);
const QUESTION = { topics: ['score'], intent: 'why', period: 'none' };
const PROMPT = { task: 'answer', question: QUESTION, nights: [] } as CoachPrompt;

/** `replied`, `allowanceSpent` or the refusal reason. */
function getOutcome(result: CallableResult<'coachReply'>): string {
  if ('error' in result) return result.error;
  return result.data.text === null ? 'allowanceSpent' : 'replied';
}

async function requestReply(user: Client, installationId: string = randomUUID()): Promise<string> {
  return getOutcome(await callFunction(user, 'coachReply', { installationId, prompt: PROMPT }));
}

async function requestReplies(count: number, user: User, installationId?: string) {
  const outcomes: string[] = [];
  while (outcomes.length < count) outcomes.push(await requestReply(user, installationId));
  return outcomes;
}

function setDailyCount(count: number): Promise<void> {
  return writeDocument('coachDailyUsage/2027-06-01', { replyCount: { integerValue: count } });
}

/** Asks through the app's own action, whose request goes to the emulated function. */
async function askFromPhone(text: string) {
  const user = await createAnonymousUser();
  const { context, services } = await startTestApp({ scenario: { dayCount: 20 } });
  services.backend.handlers.coachReply = (request) => callFunction(user, 'coachReply', request);
  await grantCloudConsent(context);
  const exchange = await askCoach(context, { id: 'message', text });
  return { exchange, uid: user.uid, request: services.backend.calls[0].request };
}

// The emulator starts a process per parallel request, and those starts would stagger the requests.
beforeAll(() => runConcurrently(10, () => requestReply(createClient())));
beforeEach(() => setGeminiBehavior(GEMINI_URL, 'reply'));

describe('the free allowance', () => {
  test('10 concurrent requests give exactly 3 replies', async () => {
    const user = await createAnonymousUser();
    const installationId = randomUUID();
    const outcomes = await runConcurrently(10, () => requestReply(user, installationId));
    expect(outcomes.sort()).toEqual([
      ...Array(7).fill('allowanceSpent'),
      ...Array(3).fill('replied'),
    ]);
    expect(await listGeminiRequests(GEMINI_URL)).toHaveLength(3);
  });

  test('follows the user to another installation', async () => {
    const user = await createAnonymousUser();
    await requestReplies(3, user, randomUUID());
    expect(await requestReply(user, randomUUID())).toBe('allowanceSpent');
  });

  test('stays spent on the installation after its user is deleted', async () => {
    const user = await createAnonymousUser();
    const installationId = randomUUID();
    await requestReplies(3, user, installationId);
    await callFunction(user, 'deleteAccount', {});
    expect(await requestReply(await createAnonymousUser(), installationId)).toBe('allowanceSpent');
  });

  test('renews each reply 7 days after it was used', async () => {
    const user = await createAnonymousUser();
    await requestReply(user);
    await setServerTime('2027-06-03T09:00Z');
    await requestReplies(2, user);
    await setServerTime('2027-06-08T09:30Z');
    expect(await requestReplies(2, user)).toEqual(['replied', 'allowanceSpent']);
  });

  test('is reported with the time of each renewal', async () => {
    const request = { installationId: randomUUID(), prompt: PROMPT };
    expect(await callFunction(await createAnonymousUser(), 'coachReply', request)).toMatchObject({
      data: { renewalTimes: [expect.stringMatching(/^2027-06-08T09:0/)] },
    });
  });
});

describe('a failure', () => {
  test.each(['blockedPrompt', 'empty', 'truncated', 'rateLimited', 'serverError'] as const)(
    'of kind %s is refunded',
    async (behavior) => {
      const user = await createAnonymousUser();
      const installationId = randomUUID();
      await requestReplies(2, user, installationId);
      await setGeminiBehavior(GEMINI_URL, behavior);
      expect(await requestReply(user, installationId)).toBe('modelFailure');

      await setGeminiBehavior(GEMINI_URL, 'reply');
      expect(await requestReplies(2, user, installationId)).toEqual(['replied', 'allowanceSpent']);
    },
  );

  test('is refunded to the daily cap', async () => {
    const user = await createAnonymousUser();
    await setDailyCount(DEV_DAILY_CAP - 1);
    await setGeminiBehavior(GEMINI_URL, 'serverError');
    await requestReply(user);
    await setGeminiBehavior(GEMINI_URL, 'reply');
    expect(await requestReplies(2, user)).toEqual(['replied', 'dailyCapReached']);
  });
});

describe('premium', () => {
  test('continues past the weekly limit, up to the burst limit of 30', async () => {
    expect(await requestReplies(31, await createPremiumUser(), randomUUID())).toEqual([
      ...Array(30).fill('replied'),
      'burstLimitReached',
    ]);
  });

  test('ignores the daily cap', async () => {
    await setDailyCount(DEV_DAILY_CAP);
    expect(await requestReply(await createPremiumUser())).toBe('replied');
  });

  test('has the free limit once it has lapsed', async () => {
    const user = await createPremiumUser();
    await setServerTime('2027-07-02T09:00Z');
    expect((await requestReplies(4, user)).at(-1)).toBe('allowanceSpent');
  });
});

describe('privacy', () => {
  test('Gemini receives no name, typed text, date or ID', async () => {
    const text = 'Marguerite thinks my espresso habit wrecks everything';
    const { exchange, uid, request } = await askFromPhone(text);

    const received = JSON.stringify(await listGeminiRequests(GEMINI_URL));
    expect(exchange.mode).toBe('cloud');
    expect(received).not.toMatch(/Marguerite|thinks|espresso|wrecks|\d{4}-\d\d-\d\d/i);
    expect(received).not.toMatch(new RegExp(`${uid}|${request.installationId}`));
  });

  test('Firestore keeps nothing of the prompt', async () => {
    await askFromPhone('Is coffee hurting my sleep?');
    expect(await findDocumentPaths('caffeine')).toEqual([]);
  });

  test.each([
    ['typed text', { ...PROMPT, text: 'my question' }],
    ['text among the codes', { ...PROMPT, question: { ...QUESTION, topics: ['my question'] } }],
    ['a medication question', { ...PROMPT, question: { ...QUESTION, topics: ['medication'] } }],
    ['a dated night', { ...PROMPT, nights: [{ date: '2027-06-01' }] }],
  ])('a prompt with %s is refused', async (_name, prompt) => {
    const request = { installationId: randomUUID(), prompt: prompt as CoachPrompt };
    expect(await callFunction(await createAnonymousUser(), 'coachReply', request)).toEqual({
      error: 'invalidRequest',
    });
  });
});
