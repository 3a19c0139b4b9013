import { COLLECTIBLES } from '@/domain/rewards/collectibles';
import { ACTIVITY_KINDS } from '@/domain/routine/activities';
import { getTrailingRange, listDates } from '@/domain/time/calendarDate';
import { createFaultyStorage } from '@dev/fakes/faultyStorage';
import { createMemoryStorage } from '@dev/fakes/memoryStorage';
import { startHeadlessApp } from '@dev/scenarios/seedScenario';
import { getDailyNoise } from '@dev/scenarios/sleepers';
import { buildNight } from '@tests/support/builders';
import { createTestPhone } from '@tests/support/headlessApp';

import { deleteNight, saveNight } from './nights/nightActions';
import { updateProfile } from './profile/profile';
import { forgeAndEquip } from './rewards/collectibles';
import { completeActivity } from './routine/routineActions';

/** Eight days across a month's end, with a milestone, an edit, a deletion and a forged item. */
const STEPS = listDates(getTrailingRange('2027-02-03', 8)).flatMap((date, dayIndex) => {
  const night = buildNight({ date });
  const kinds = ACTIVITY_KINDS.filter(
    (_, index) => index === 0 || getDailyNoise(date, index) < 0.35,
  );
  const actions = [
    (context) => saveNight(context, { night, canReplace: true }),
    ...kinds.map((kind) => (context) => completeActivity(context, { kind })),
    dayIndex === 2 &&
      ((context) =>
        saveNight(context, { night: buildNight({ date, awakenings: 4 }), canReplace: true })),
    dayIndex === 4 && ((context) => deleteNight(context, night)),
    dayIndex === 5 && ((context) => updateProfile(context, { bedtimeTarget: '22:30' })),
    dayIndex === 7 && ((context) => forgeAndEquip(context, COLLECTIBLES[1])),
  ];
  return actions.filter(Boolean).map((run) => ({ time: new Date(`${date}T21:00`), run }));
});

/**
 * Plays `STEPS` on a copy of `phone`. From write number `failingWriteIndex` on, every write fails until the app is
 * restarted. The user then repeats the step only if it reported a failure.
 */
async function playSteps(phone, failingWriteIndex) {
  const memory = createMemoryStorage(phone.storage.entries);
  let writeCount = 0;
  let hasRestarted = false;
  let time;
  const storage = createFaultyStorage(
    memory,
    (operation) => operation === 'writes' && writeCount++ >= failingWriteIndex && !hasRestarted,
  );
  const services = { ...phone.services, storage, clock: { getCurrentTime: () => time } };

  time = STEPS[0].time;
  let context = await startHeadlessApp(services);
  for (const step of STEPS) {
    time = step.time;
    const [outcome] = await Promise.allSettled([step.run(context)]);
    if (hasRestarted || writeCount <= failingWriteIndex) continue;
    hasRestarted = true;
    context = await startHeadlessApp(services);
    if (outcome.status === 'rejected') await step.run(context);
  }

  const documents = [...memory.entries].map(([key, text]) => [key, JSON.parse(text)]);
  return { writeCount, documents: Object.fromEntries(documents) };
}

test('whichever write fails, a restart keeps every confirmed step and doubles no reward', async () => {
  const phone = await createTestPhone();
  const faultless = await playSteps(phone, Infinity);
  expect(faultless.writeCount).toBeGreaterThan(150);

  for (let writeIndex = 0; writeIndex < faultless.writeCount; writeIndex += 1) {
    const { documents } = await playSteps(phone, writeIndex);

    expect({ writeIndex, documents }).toEqual({ writeIndex, documents: faultless.documents });
  }
});
