import { computeAllowance } from '@/domain/coach/coachMode';
import { SCENARIOS } from '@dev/scenarios/scenarios';
import { readStoredDocument, startTestApp } from '@tests/support/headlessApp';

import { askCoach } from './askCoach';
import { clearChat, exchangeCollection, MAX_EXCHANGES_PER_MONTH } from './chatHistory';
import { coachSettingsDocument, grantCloudConsent, setCoachMode } from './coachSettings';
import { updateProfile } from '../profile/profile';

const JANUARY = exchangeCollection.getMonthDocument('2027-01');

async function startCoach({ isCloud = false, ...options } = {}) {
  const app = await startTestApp({ scenario: { dayCount: 3 }, ...options });
  if (isCloud) await grantCloudConsent(app.context);
  const ask = (text, id = crypto.randomUUID()) => askCoach(app.context, { id, text });
  return { ...app, backend: app.services.backend, ask };
}

afterEach(() => jest.restoreAllMocks());

describe('on-device mode', () => {
  test('makes no network call and creates no identity', async () => {
    const { ask, backend } = await startCoach({ scenario: SCENARIOS.thirtyNights });
    const spies = [
      jest.spyOn(globalThis, 'fetch'),
      ...['ensureIdentity', 'getIdentity', 'callFunction'].map((name) => jest.spyOn(backend, name)),
    ];

    await ask('Is coffee hurting my sleep?');

    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  test('applies again after cloud mode is turned off', async () => {
    const { ask, backend, context } = await startCoach({ isCloud: true });
    await setCoachMode(context, 'device');
    await ask('How did I sleep?');
    expect(backend.calls).toEqual([]);
  });

  test('applies without consent, whatever the stored mode', async () => {
    const { ask, backend, context } = await startCoach();
    await setCoachMode(context, 'cloud');
    await ask('How did I sleep?');
    expect(backend.calls).toEqual([]);
  });

  test('applies to a user under 18 who had consented', async () => {
    const { ask, backend, context } = await startCoach({ isCloud: true });
    await updateProfile(context, { birthYear: 2010 });
    await ask('How did I sleep?');
    expect(backend.calls).toEqual([]);
  });
});

describe('cloud mode', () => {
  test('stores the cloud reply', async () => {
    const app = await startCoach({ isCloud: true });
    await app.ask('How did I sleep?');
    expect(await readStoredDocument(app, JANUARY)).toMatchObject([{ mode: 'cloud' }]);
  });

  test('sends no typed text, date or profile ID', async () => {
    const { ask, backend } = await startCoach({ isCloud: true });
    await ask('Marguerite says espresso wrecks my sleep');
    const { prompt } = backend.calls[0].request;
    expect(JSON.stringify(prompt)).not.toMatch(/Marguerite|espresso|wrecks|\d{4}-|-\d{4}/i);
  });

  test.each(['i want to die', 'can i take melatonin', 'who won the match', 'hello', 'thanks'])(
    'answers "%s" on the phone',
    async (text) => {
      const { ask, backend } = await startCoach({ isCloud: true });
      await ask(text);
      expect(backend.calls).toEqual([]);
    },
  );

  test.each([
    ['offline', 'offline'],
    ['timeout', 'timeout'],
    ['serverFault', 'failure'],
  ])('falls back when the network is %s', async (network, fallbackReason) => {
    const { ask } = await startCoach({ isCloud: true, settings: { network } });
    expect(await ask('How did I sleep?')).toMatchObject({ mode: 'device', fallbackReason });
  });

  test.each([
    ['modelTimeout', 'timeout'],
    ['modelFailure', 'failure'],
    ['dailyCapReached', 'dailyCapReached'],
    ['burstLimitReached', 'burstLimitReached'],
  ])('falls back on the refusal %s', async (error, fallbackReason) => {
    const { ask, backend } = await startCoach({ isCloud: true });
    backend.handlers.coachReply = () => ({ error });
    expect(await ask('How did I sleep?')).toMatchObject({ mode: 'device', fallbackReason });
  });

  test('falls back on the fourth free question', async () => {
    const { ask } = await startCoach({ isCloud: true });
    for (let index = 0; index < 3; index += 1) await ask('How did I sleep?');
    expect(await ask('How did I sleep?')).toMatchObject({ fallbackReason: 'allowanceSpent' });
  });

  test.each([
    ['2027-01-18T08:00', 2],
    ['2027-01-18T08:20', 3],
  ])('after one reply, the allowance at %s is %i', async (time, remainingCount) => {
    const app = await startCoach({ isCloud: true });
    await app.ask('How did I sleep?');
    const { renewalTimes } = await readStoredDocument(app, coachSettingsDocument);
    expect(computeAllowance(renewalTimes, new Date(time))).toMatchObject({ remainingCount });
  });

  test('keeps the installation ID across sign-out', async () => {
    const { ask, backend } = await startCoach({ isCloud: true });
    await ask('How did I sleep?');
    await backend.signOut();
    await ask('How did I sleep?');
    expect(backend.calls[1].request.installationId).toBe(backend.calls[0].request.installationId);
  });

  test('spends no reply on a message that cannot be stored', async () => {
    const { ask, backend, settings } = await startCoach({ isCloud: true });
    settings.setState({ storageFault: 'writes' });
    await expect(ask('How did I sleep?')).rejects.toThrow();
    expect(backend.calls).toEqual([]);
  });
});

describe('history', () => {
  test('a follow-up keeps the previous topic', async () => {
    const { ask } = await startCoach();
    await ask('How much deep sleep did I get?');
    expect((await ask('and last week?')).question).toMatchObject({
      topics: ['deepSleep'],
      period: 'lastWeek',
    });
  });

  test('a message on the next day is not a follow-up', async () => {
    const { ask, setTime } = await startCoach();
    await ask('i have chest pain');
    setTime('2027-01-12T08:10');
    expect((await ask('who won the match')).question.topics).toEqual(['unknown']);
  });

  test('a retry replaces its first attempt', async () => {
    const app = await startCoach();
    await app.ask('How did I sleep?', 'message');
    await app.ask('How did I sleep?', 'message');
    expect(await readStoredDocument(app, JANUARY)).toHaveLength(1);
  });

  test('an exchange is stored in the month in which it was sent', async () => {
    const app = await startCoach();
    await app.ask('hello');
    app.setTime('2027-02-01T08:00');
    await app.ask('thanks');
    expect(await readStoredDocument(app, JANUARY)).toMatchObject([{ text: 'hello' }]);
  });

  test('a full month drops its oldest exchange', async () => {
    const app = await startCoach();
    for (let index = 0; index <= MAX_EXCHANGES_PER_MONTH; index += 1)
      await app.ask('hi', `${index}`);
    expect((await readStoredDocument(app, JANUARY))[0].id).toBe('1');
  });

  test('clearing removes the text of every month from storage', async () => {
    const app = await startCoach();
    await app.ask('Marguerite snores');
    app.setTime('2027-04-01T08:00');
    await app.ask('Marguerite still snores');
    await clearChat(app.context);
    expect([...app.storage.entries.values()].join()).not.toContain('Marguerite');
  });
});
