import { SCENARIOS } from '@dev/scenarios/scenarios';
import { startHeadlessApp } from '@dev/scenarios/seedScenario';
import { buildNight } from '@tests/support/builders';
import {
  createTestPhone,
  logNight,
  readRewardTotals,
  readStoredDocument,
  startTestApp,
} from '@tests/support/headlessApp';

import { deleteNight, restoreNight, saveNight } from './nightActions';
import { nightCollection, nightCountsDocument } from './nightDocuments';

const readMonth = (app, month = '2027-01') =>
  readStoredDocument(app, nightCollection.getMonthDocument(month));

describe('saving', () => {
  test('a second night of a date is held for confirmation', async () => {
    const app = await startTestApp();
    await logNight(app);

    const result = await saveNight(app.context, {
      night: buildNight({ restfulness: 1 }),
      canReplace: false,
    });

    expect(result.status).toBe('conflict');
    expect(await readMonth(app)).toMatchObject([{ restfulness: 4 }]);
  });

  test('a confirmed night replaces the first', async () => {
    const app = await startTestApp();
    await logNight(app);

    await saveNight(app.context, { night: buildNight({ restfulness: 1 }), canReplace: true });

    expect(await readMonth(app)).toMatchObject([{ restfulness: 1 }]);
  });

  test('an edit can move a night to another month', async () => {
    const app = await startTestApp();
    await logNight(app, { date: '2027-01-01' });

    const night = buildNight({ date: '2026-12-31' });
    await saveNight(app.context, { night, originalDate: '2027-01-01', canReplace: false });

    expect(await readStoredDocument(app, nightCountsDocument)).toEqual({
      '2026-12': 1,
      '2027-01': 0,
    });
  });

  test('a failed write stores neither the night nor its rewards', async () => {
    const app = await startTestApp();
    app.settings.setState({ storageFault: 'writes' });

    await expect(logNight(app)).rejects.toThrow();

    expect(await readMonth(app)).toEqual([]);
    expect(await readRewardTotals(app)).toMatchObject({ xp: 0, stardust: 0 });
  });

  test('a save touches no other month', async () => {
    const app = await startTestApp({ scenario: { dayCount: 90, endsDaysAgo: 1 } });
    const multiSet = jest.spyOn(app.services.storage, 'multiSet');

    await logNight(app);

    expect(multiSet.mock.calls.flat(2).map(([key]) => key.replace('duskwell/1/', ''))).toEqual([
      'nights/2027-01',
      'nightCounts',
      'rewards/2027-01',
      'rewardIndex',
      'device/firstScores',
    ]);
  });
});

describe('undoing a deletion', () => {
  test('puts the same night back', async () => {
    const app = await startTestApp();
    const { night } = await logNight(app);

    await restoreNight(app.context, await deleteNight(app.context, night));

    expect(await readMonth(app)).toEqual([night]);
  });

  test('keeps a night that was logged in the meantime', async () => {
    const app = await startTestApp();
    const deletedNight = await deleteNight(app.context, (await logNight(app)).night);
    await logNight(app, { restfulness: 1 });

    await restoreNight(app.context, deletedNight);

    expect(await readMonth(app)).toMatchObject([{ restfulness: 1 }]);
  });
});

describe('damaged data', () => {
  async function createDamagedPhone(key) {
    const phone = await createTestPhone({ scenario: SCENARIOS.thirtyNights });
    const totalsBefore = await readRewardTotals(phone);
    phone.storage.entries.set(`duskwell/1/${key}`, '[{"id":');
    return { ...phone, totalsBefore };
  }

  test('one corrupt month loses no other', async () => {
    const phone = await createDamagedPhone('nights/2027-01');

    expect(await readMonth(phone, '2026-12')).toHaveLength(19);
    expect(await readStoredDocument(phone, nightCountsDocument)).toEqual({
      '2026-12': 19,
      '2027-01': 0,
    });
  });

  test('one invalid night loses no other night of its month', async () => {
    const phone = await createTestPhone({ scenario: SCENARIOS.thirtyNights });
    const key = 'duskwell/1/nights/2027-01';
    phone.storage.entries.set(
      key,
      phone.storage.entries.get(key).replace(/"score":\d+/, '"score":101'),
    );

    expect(await readMonth(phone)).toHaveLength(10);
  });

  test('a corrupt reward month does not pay today’s rewards again', async () => {
    const phone = await createDamagedPhone('rewards/2027-01');

    await logNight({ context: await startHeadlessApp(phone.services) });

    expect(await readRewardTotals(phone)).toEqual(phone.totalsBefore);
  });

  test('a corrupt month accepts new nights', async () => {
    const phone = await createDamagedPhone('nights/2027-01');

    await logNight({ context: await startHeadlessApp(phone.services) });

    expect(await readMonth(phone)).toHaveLength(1);
  });

  test('the night counts are rebuilt from the months', async () => {
    const phone = await createDamagedPhone('nightCounts');

    expect(await readStoredDocument(phone, nightCountsDocument)).toEqual({
      '2026-12': 19,
      '2027-01': 11,
    });
  });

  test.each(['rewardIndex', 'rewards/2027-01'])(
    'the balance survives a corrupt %s',
    async (key) => {
      const phone = await createDamagedPhone(key);

      expect(await readRewardTotals(phone)).toEqual(phone.totalsBefore);
    },
  );
});
