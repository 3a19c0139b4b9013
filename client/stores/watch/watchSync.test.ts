import { setImmediate as flushPromises } from 'node:timers/promises';

import { SCENARIOS } from '@dev/scenarios/scenarios';
import { startHeadlessApp } from '@dev/scenarios/seedScenario';
import { buildNight } from '@tests/support/builders';
import { readRewardTotals, startTestApp } from '@tests/support/headlessApp';

import { refreshCurrentTime } from '../environment';
import { clearWatchSummary } from './watchActions';
import { startWatchSync } from './watchSync';
import { saveNight } from '../nights/nightActions';
import { completeActivity } from '../routine/routineActions';
import { readRoutineDay } from '../routine/routineDocuments';

async function startSyncedApp({ watchStatus = 'connected', ...options } = {}) {
  const app = await startTestApp({
    time: '2027-01-11T22:00',
    settings: { watchStatus },
    ...options,
  });
  const onSaveFailure = jest.fn();
  const sync = startWatchSync(app.context, onSaveFailure);
  sync.forceSync();
  await flushPromises();
  const { watch } = app.services;

  return {
    ...app,
    watch,
    sync,
    onSaveFailure,
    getSummary: () => watch.publishedStates.at(-1).summary,
    /** Runs `step`, and waits for the syncs that it causes. */
    async runStep(step) {
      const result = await step();
      await flushPromises();
      return result;
    },
    async listStoredActivities(date = '2027-01-11') {
      const { database } = await startHeadlessApp(app.services);
      const day = await database.runTransaction((transaction) => readRoutineDay(transaction, date));
      return Object.keys(day.completedAt);
    },
  };
}

function sendCommand(app, activity, overrides) {
  return app.runStep(() => app.watch.sendCommand(activity, overrides));
}

function advanceClock(app, time) {
  app.setTime(time);
  return app.runStep(() => refreshCurrentTime(app.context));
}

describe('the summary', () => {
  test('has the score and sleep time of a saved night', async () => {
    const app = await startSyncedApp();

    await app.runStep(() => saveNight(app.context, { night: buildNight(), canReplace: false }));

    expect(app.getSummary().lastNight).toEqual({
      score: 96,
      sleepText: '7\u00A0h\u00A032\u00A0min',
    });
  });

  test('has no night when the latest one is older than last night', async () => {
    const app = await startSyncedApp({ scenario: SCENARIOS.thirteenNights });

    expect(app.getSummary().lastNight).toBeNull();
  });

  test('follows an activity completed on the phone', async () => {
    const app = await startSyncedApp();

    await app.runStep(() => completeActivity(app.context, { kind: 'breathing' }));

    expect(app.getSummary().doneActivities).toEqual(['breathing']);
  });

  test('has the streak that a command starts', async () => {
    const app = await startSyncedApp();
    await saveNight(app.context, { night: buildNight(), canReplace: false });

    await sendCommand(app, 'lightsOff');

    expect(app.getSummary().streakLength).toBe(1);
  });

  test('is not published again while it is unchanged', async () => {
    const app = await startSyncedApp();

    await advanceClock(app, '2027-01-11T22:01');

    expect(app.watch.publishedStates).toHaveLength(1);
  });

  test('is published again by forceSync', async () => {
    const app = await startSyncedApp();

    await app.runStep(app.sync.forceSync);

    expect(app.watch.publishedStates).toHaveLength(2);
  });

  test('moves to the next routine day at 04:00', async () => {
    const app = await startSyncedApp();
    await sendCommand(app, 'lightsOff');

    await advanceClock(app, '2027-01-12T04:00');

    expect(app.getSummary()).toMatchObject({ routineDay: '2027-01-12', doneActivities: [] });
  });

  test('is first published when the watch app is installed', async () => {
    const app = await startSyncedApp({ watchStatus: 'appNotInstalled' });

    await app.runStep(() => app.settings.setState({ watchStatus: 'connected' }));

    expect(app.watch.publishedStates).toHaveLength(1);
  });

  test('is published a minute after a failed attempt', async () => {
    const app = await startSyncedApp();
    jest.spyOn(app.watch, 'publishState').mockRejectedValueOnce(new Error('Session inactive.'));
    await app.runStep(() => completeActivity(app.context, { kind: 'breathing' }));

    await advanceClock(app, '2027-01-11T22:01');

    expect(app.getSummary().doneActivities).toEqual(['breathing']);
  });

  test('is null without a profile', async () => {
    const app = await startSyncedApp({ scenario: null });

    expect(app.getSummary()).toBeNull();
  });

  test('is not published after stop', async () => {
    const app = await startSyncedApp();
    app.sync.stop();

    await app.runStep(() => completeActivity(app.context, { kind: 'breathing' }));

    expect(app.watch.publishedStates).toHaveLength(1);
  });
});

describe('a command', () => {
  test('closes the hygiene arc with a second one', async () => {
    const app = await startSyncedApp();

    await sendCommand(app, 'screenOff');
    await sendCommand(app, 'lightsOff');

    expect(app.getSummary().arcs[0]).toEqual({ kind: 'hygiene', doneCount: 2, targetCount: 2 });
  });

  test('leaves the queue of the watch once it is stored', async () => {
    const app = await startSyncedApp();

    await sendCommand(app, 'lightsOff');

    expect(app.watch.queuedMessages.size).toBe(0);
  });

  test('earns XP once when it is delivered twice', async () => {
    const app = await startSyncedApp();
    const message = await sendCommand(app, 'lightsOff');

    await app.runStep(() => app.watch.sendMessage(message));

    expect((await readRewardTotals(app)).xp).toBe(10);
  });

  test('earns nothing for an activity already completed on the phone', async () => {
    const app = await startSyncedApp();
    await completeActivity(app.context, { kind: 'lightsOff' });

    await sendCommand(app, 'lightsOff');

    expect((await readRewardTotals(app)).xp).toBe(10);
  });

  test('counts for its own routine day when the watch returns a day later', async () => {
    const app = await startSyncedApp({ watchStatus: 'outOfRange' });
    await sendCommand(app, 'lightsOff');
    await advanceClock(app, '2027-01-12T20:00');

    await app.runStep(() => app.settings.setState({ watchStatus: 'connected' }));

    expect(await app.listStoredActivities('2027-01-11')).toEqual(['lightsOff']);
    expect(await app.listStoredActivities('2027-01-12')).toEqual([]);
  });

  test.each([
    ['before 04:00', '2027-01-11T03:59:59+01:00', '2027-01-10'],
    ['at 04:00', '2027-01-11T04:00:00+01:00', '2027-01-11'],
    ['in another time zone', '2027-01-10T23:00:00-08:00', '2027-01-10'],
    ['29 days ago', '2026-12-13T22:00:00+01:00', '2026-12-13'],
    ['in the future', '2031-05-01T22:00:00+02:00', '2027-01-11'],
  ])('dated %s (%s) counts for %s', async (_description, occurredAt, expectedDate) => {
    const app = await startSyncedApp();

    await sendCommand(app, 'lightsOff', { occurredAt });

    expect(await app.listStoredActivities(expectedDate)).toEqual(['lightsOff']);
  });

  test('dated in the future does not count again on a later day', async () => {
    const app = await startSyncedApp();
    const message = await sendCommand(app, 'lightsOff', { occurredAt: '2031-05-01T22:00:00Z' });
    await advanceClock(app, '2027-01-12T22:00');

    await app.runStep(() => app.watch.sendMessage(message));

    expect(await app.listStoredActivities('2027-01-12')).toEqual([]);
  });

  test.each([
    ['is 30 days old', { occurredAt: '2026-12-12T21:00:00+01:00' }],
    ['belongs to another profile', { profileId: 'deleted-profile' }],
    ['has an unknown activity', { activity: 'nap' }],
    ['has an impossible time', { occurredAt: '2027-02-30T22:00:00+01:00' }],
  ])('is acknowledged without effect when it %s', async (_description, overrides) => {
    const app = await startSyncedApp();

    await sendCommand(app, 'lightsOff', overrides);

    expect((await readRewardTotals(app)).xp).toBe(0);
    expect(app.watch.queuedMessages.size).toBe(0);
  });

  test('stays queued without effect when its version is newer', async () => {
    const app = await startSyncedApp();

    const message = await sendCommand(app, 'lightsOff', { version: 2 });

    expect(await app.listStoredActivities()).toEqual([]);
    expect([...app.watch.queuedMessages]).toEqual([message]);
  });

  test('is applied when it follows an unreadable message', async () => {
    const app = await startSyncedApp();
    app.watch.sendMessage('{"id":');

    await sendCommand(app, 'lightsOff');

    expect(await app.listStoredActivities()).toEqual(['lightsOff']);
  });

  test('drops the oldest acknowledgement beyond 180', async () => {
    const app = await startSyncedApp();
    for (let index = 0; index < 180; index += 1) {
      app.watch.sendCommand('lightsOff', { id: `command-${index}` });
    }
    await flushPromises();

    await sendCommand(app, 'lightsOff');

    const { acknowledgedIds } = app.watch.publishedStates.at(-1);
    expect([acknowledgedIds.length, acknowledgedIds[0]]).toEqual([180, 'command-1']);
  });
});

describe('a command whose write fails', () => {
  async function failCommandWrite() {
    const app = await startSyncedApp();
    app.settings.setState({ storageFault: 'writes' });
    await sendCommand(app, 'lightsOff');
    return app;
  }

  test('stays queued on the watch', async () => {
    const app = await failCommandWrite();

    expect(app.watch.queuedMessages.size).toBe(1);
  });

  test('is reported once across retries', async () => {
    const app = await failCommandWrite();

    await advanceClock(app, '2027-01-11T22:01');

    expect(app.onSaveFailure).toHaveBeenCalledTimes(1);
  });

  test('is stored a minute after storage recovers', async () => {
    const app = await failCommandWrite();
    app.settings.setState({ storageFault: 'none' });

    await advanceClock(app, '2027-01-11T22:01');

    expect(await app.listStoredActivities()).toEqual(['lightsOff']);
  });
});

describe('clearWatchSummary', () => {
  test('publishes a null summary after eraseAll', async () => {
    const app = await startSyncedApp({ scenario: SCENARIOS.thirtyNights });
    await app.context.database.eraseAll();

    await clearWatchSummary(app.context);

    expect(app.watch.publishedStates.at(-1)).toMatchObject({ summary: null, acknowledgedIds: [] });
  });

  test('resolves without a watch', async () => {
    const app = await startSyncedApp({ watchStatus: 'noWatch' });

    await expect(clearWatchSummary(app.context)).resolves.toBeUndefined();
  });
});
