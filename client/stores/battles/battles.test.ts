import { seedBattles, signInFakeUser } from '@dev/scenarios/battleScenarios';
import { startHeadlessApp } from '@dev/scenarios/seedScenario';
import { buildNight } from '@tests/support/builders';
import { createTestPhone, readRewardTotals, readStoredDocument } from '@tests/support/headlessApp';

import { createBattle } from './battleActions';
import { getBattlesDocument, scoreQueueDocument } from './battleDocuments';
import { countDueScores } from './queueScores';
import { storeBattleList } from './storeBattles';
import { uploadScores } from './uploadScores';
import { startBattle } from '../../../server/battles/transitions';
import { signOut } from '../account/identity';
import { reconcileSession } from '../account/session';
import { isPerPhoneKey } from '../backup/backupRegistry';
import { deleteNight, saveNight } from '../nights/nightActions';
import { putNight } from '../nights/nightDocuments';

const UID = 'user-1';
const LIVE_BATTLE = { nights: 3, daysAgo: 1 };
const CREATE_REQUEST = { requestId: '00000000-0000-4000-8000-000000000000', nights: 3 };
const WON_BATTLE = { nights: 1, daysAgo: 3, ownScores: [90], rivalScores: [80] };

async function startWithBattles(battles, options) {
  const phone = await createTestPhone(options);
  await seedBattles(phone.services, battles);
  const context = await startHeadlessApp(phone.services);
  const { backend } = phone.services;
  return {
    ...phone,
    context,
    backend,
    logNight: (overrides) =>
      saveNight(context, { night: { ...buildNight(), ...overrides }, canReplace: true }),
    readQueue: () => readStoredDocument(phone, scoreQueueDocument),
    listServerBattles: () => backend.server.listBattles(UID),
  };
}

describe('queueing', () => {
  test('a night is queued once for each active battle', async () => {
    const app = await startWithBattles([LIVE_BATTLE, LIVE_BATTLE, { nights: 3, stage: 'waiting' }]);

    await app.logNight();

    expect(await app.readQueue()).toMatchObject([{ score: 96 }, { score: 96 }]);
  });

  test('a night before the battle is not queued', async () => {
    const app = await startWithBattles([{ nights: 3 }]);

    await app.logNight();

    expect(await app.readQueue()).toEqual([]);
  });

  test('deleting a night and logging it again keeps its first score', async () => {
    const app = await startWithBattles([LIVE_BATTLE]);
    const { night } = await app.logNight({ score: 60 });

    await deleteNight(app.context, night);
    await app.logNight({ score: 99 });

    expect(await app.readQueue()).toMatchObject([{ score: 60 }]);
  });

  test('the first score is queued when the phone learns late that the invite was accepted', async () => {
    const app = await startWithBattles([{ nights: 3, stage: 'waiting', daysAgo: 1 }]);
    await app.logNight({ score: 60 });
    await app.logNight({ score: 99 });
    const [pendingBattle] = app.listServerBattles();
    const acceptedAt = new Date('2027-01-10T20:00');

    await storeBattleList(app.context, UID, [
      startBattle(pendingBattle, 'rival', pendingBattle.players[UID], acceptedAt),
    ]);

    expect(await app.readQueue()).toMatchObject([{ score: 60 }]);
  });

  test('a night that was stored without a first score is queued', async () => {
    const app = await startWithBattles([LIVE_BATTLE]);
    await app.context.database.runTransaction((transaction) => putNight(transaction, buildNight()));

    await storeBattleList(app.context, UID, app.listServerBattles());

    expect(await app.readQueue()).toMatchObject([{ score: 96 }]);
  });
});

describe('a synced night that ended at 07:00', () => {
  test.each([
    ['08:59', 0],
    ['09:00', 1],
  ])('at %s it has %i queued scores', async (time, expectedCount) => {
    const app = await startWithBattles([LIVE_BATTLE]);
    await app.logNight({ source: 'watch' });

    app.setTime(`2027-01-11T${time}:01`);
    await countDueScores(app.context);

    expect(await app.readQueue()).toHaveLength(expectedCount);
  });

  test('it replaces the half night of an earlier sync', async () => {
    const app = await startWithBattles([LIVE_BATTLE], { time: '2027-01-11T03:05' });
    await app.logNight({ source: 'watch', score: 50, wakeAt: '2027-01-11T03:00:00+01:00' });

    app.setTime('2027-01-11T09:30');
    await app.logNight({ source: 'watch', score: 96 });

    expect(await app.readQueue()).toMatchObject([{ score: 96 }]);
  });
});

describe('uploading', () => {
  test('an accepted score leaves the queue and enters the stored battle', async () => {
    const app = await startWithBattles([LIVE_BATTLE]);
    await app.logNight();

    await uploadScores(app.context);

    const [battle] = await readStoredDocument(app, getBattlesDocument(UID, 'open'));
    expect(battle.scores[UID]).toEqual([96, null, null]);
    expect(await app.readQueue()).toEqual([]);
  });

  test.each([
    ['nightInFuture', null],
    ['timeout', null],
    ['signInRequired', null],
    ['nightLocked', 'nightLocked'],
    ['scoreAlreadySubmitted', 'scoreAlreadySubmitted'],
    ['battleNotOpen', 'battleNotOpen'],
  ])('after %s the score’s rejection is %s', async (error, rejection) => {
    const app = await startWithBattles([LIVE_BATTLE]);
    app.backend.handlers.submitScore = () => ({ error });
    await app.logNight();

    await uploadScores(app.context);

    expect(await app.readQueue()).toMatchObject([{ rejection }]);
  });

  test('another user does not upload the score', async () => {
    const app = await startWithBattles([LIVE_BATTLE]);
    await app.logNight();
    await signOut(app.context);

    await signInFakeUser(app.backend, 'Alex');
    await uploadScores(app.context);

    expect(app.backend.calls).toEqual([]);
  });

  test('an upload stops when another user signs in between two scores', async () => {
    const app = await startWithBattles([LIVE_BATTLE, LIVE_BATTLE]);
    await app.logNight();
    const { submitScore } = app.backend.handlers;
    app.backend.handlers.submitScore = async (request, caller) => {
      await signInFakeUser(app.backend, 'Alex');
      return submitScore(request, caller);
    };

    await uploadScores(app.context);

    expect(await app.readQueue()).toMatchObject([{ rejection: null }]);
  });

  test('the score uploads when its user signs in again', async () => {
    const app = await startWithBattles([LIVE_BATTLE]);
    await app.logNight();
    await signOut(app.context);

    await signInFakeUser(app.backend, 'Sam');
    await uploadScores(app.context);

    expect(app.listServerBattles()[0].scores[UID]).toEqual([96, null, null]);
  });
});

describe('storing', () => {
  test('an older snapshot does not undo an uploaded score', async () => {
    const app = await startWithBattles([LIVE_BATTLE]);
    const olderBattles = app.listServerBattles();
    await app.logNight();
    await uploadScores(app.context);

    await storeBattleList(app.context, UID, olderBattles);

    const [battle] = await readStoredDocument(app, getBattlesDocument(UID, 'open'));
    expect(battle.scores[UID]).toEqual([96, null, null]);
  });

  test('a replayed list does not remove a battle that was created since', async () => {
    const app = await startWithBattles([]);
    await storeBattleList(app.context, UID, []);
    await createBattle(app.context, CREATE_REQUEST);

    await storeBattleList(app.context, UID, []);

    expect(await readStoredDocument(app, getBattlesDocument(UID, 'open'))).toHaveLength(1);
  });

  test('a late response is not stored for the next user', async () => {
    const app = await startWithBattles([]);
    const respond = app.backend.handlers.createBattle;
    app.backend.handlers.createBattle = async (request, caller) => {
      await signInFakeUser(app.backend, 'Alex');
      await reconcileSession(app.context);
      return respond(request, caller);
    };

    await createBattle(app.context, CREATE_REQUEST);

    const { uid } = await app.backend.getIdentity();
    expect(await readStoredDocument(app, getBattlesDocument(uid, 'open'))).toEqual([]);
  });

  test('a win that a restored backup lacks is rewarded again', async () => {
    const app = await startWithBattles([WON_BATTLE]);
    await app.context.database.replaceAll({}, isPerPhoneKey);

    await storeBattleList(await startHeadlessApp(app.services), UID, app.listServerBattles());

    expect(await readRewardTotals(app)).toMatchObject({ xp: 100, stardust: 20 });
  });

  test('a deleted battle takes its queued score with it', async () => {
    const app = await startWithBattles([LIVE_BATTLE]);
    await app.logNight();

    await storeBattleList(app.context, UID, []);

    expect(await app.readQueue()).toEqual([]);
  });

  test('a win is rewarded once, also when it arrives again in another time zone', async () => {
    const app = await startWithBattles([WON_BATTLE]);
    await storeBattleList(app.context, UID, []);

    setTimeZone('Pacific/Kiritimati');
    await storeBattleList(app.context, UID, app.listServerBattles());

    expect(await readRewardTotals(app)).toMatchObject({ xp: 100, stardust: 20 });
  });

  test.each([
    ['draw', 90],
    ['loss', 95],
  ])('a %s earns nothing', async (_outcome, rivalScore) => {
    const app = await startWithBattles([{ ...WON_BATTLE, rivalScores: [rivalScore] }]);

    expect(await readRewardTotals(app)).toMatchObject({ xp: 0, stardust: 0 });
  });
});
