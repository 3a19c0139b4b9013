import { buildNight } from '@tests/support/builders';
import {
  assembleBatch,
  buildSample,
  buildSession,
  listSkipReasons,
} from '@tests/support/importBuilders';

import { planImport } from './importPlan';
import { completeSteps } from './steps';

const EMPTY_PLAN = {
  newNights: [],
  updatedNights: [],
  presentNights: [],
  conflicts: [],
  skippedRecords: [],
};
const SESSION = buildSample('asleep', '23:00', '07:00', { hrAvg: 55 });
const STAGED_SESSION = buildSession('23:00', '06:00', {
  sourceName: 'Ring',
  totals: { sleepMin: 400, deepMin: 80, remMin: 90 },
});

function planSession(session, options = {}) {
  const batch = assembleBatch(session);
  const defaults = { storedNights: [], now: new Date('2026-06-20T12:00'), createId: () => 'new' };
  return completeSteps(planImport(batch, { ...defaults, ...options }));
}

function buildStoredNight(session) {
  const options = { now: new Date('2026-06-09T12:00'), createId: () => 'stored' };
  return planSession(session, options).newNights[0];
}

test('a night on a free date is new', () => {
  expect(planSession(SESSION).newNights).toMatchObject([
    { id: 'new', date: '2026-06-09', createdAt: '2026-06-20T12:00:00+02:00' },
  ]);
});

test('importing twice changes nothing', () => {
  const storedNights = [buildStoredNight(SESSION)];
  expect(planSession(SESSION, { storedNights })).toEqual({
    ...EMPTY_PLAN,
    presentNights: storedNights,
  });
});

test("importing again in another zone keeps the night's clock times", () => {
  const storedNights = [buildStoredNight(SESSION)];
  setTimeZone('Asia/Tokyo');
  expect(planSession(SESSION, { storedNights }).presentNights).toEqual(storedNights);
});

test.each([
  ['manual', buildNight({ date: '2026-06-09' })],
  ['edited', { ...buildStoredNight(SESSION), awakenings: 4, edited: true }],
])('a stored %s night is a conflict', (_, storedNight) => {
  expect(planSession(SESSION, { storedNights: [storedNight] })).toMatchObject({
    ...EMPTY_PLAN,
    conflicts: [{ storedNight, importedNight: { id: storedNight.id, awakenings: 0 } }],
  });
});

test('a revision by the same source updates the night, even when it is shorter', () => {
  const plan = planSession(buildSample('asleep', '23:00', '06:30'), {
    storedNights: [buildStoredNight(SESSION)],
  });
  expect(plan.updatedNights).toMatchObject([{ id: 'stored', wakeAt: '2026-06-09T06:30:00+02:00' }]);
});

test('a record without vitals does not erase the stored ones', () => {
  const storedNights = [buildStoredNight(SESSION)];
  const plan = planSession({ ...SESSION, hrAvg: undefined }, { storedNights });
  expect(plan.presentNights).toEqual(storedNights);
});

test('a record without stages does not erase the stages of the same source', () => {
  const storedNights = [buildStoredNight(STAGED_SESSION)];
  const plan = planSession({ ...STAGED_SESSION, totals: { sleepMin: 410 } }, { storedNights });
  expect(plan.presentNights).toEqual(storedNights);
});

test('a record without a hypnogram only adds vitals to a night that has one', () => {
  const storedNight = { ...buildStoredNight(STAGED_SESSION), hypnogram: 'W20L230D80R90' };
  const plan = planSession({ ...STAGED_SESSION, spo2Avg: 95 }, { storedNights: [storedNight] });
  expect(plan.updatedNights).toEqual([{ ...storedNight, spo2Avg: 95 }]);
});

test('a source with stages replaces one without', () => {
  const plan = planSession(STAGED_SESSION, { storedNights: [buildStoredNight(SESSION)] });
  expect(plan.updatedNights).toMatchObject([{ id: 'stored', sourceName: 'Ring', hrAvg: null }]);
});

test.each([
  ['otherSource', SESSION, { storedNights: [buildStoredNight(STAGED_SESSION)] }],
  [
    'shorterSleep',
    buildSample('asleep', '14:00', '16:00'),
    { storedNights: [buildStoredNight(SESSION)] },
  ],
  ['deletedByUser', SESSION, { deletedDates: new Set(['2026-06-09']) }],
  ['futureDate', SESSION, { now: new Date('2026-06-08T12:00') }],
])('a night is skipped as %s', (expectedReason, session, options) => {
  expect(listSkipReasons(planSession(session, options))).toEqual([expectedReason]);
});
