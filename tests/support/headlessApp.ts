import { getRewardTotals } from '@/domain/rewards/rewardIndex';
import { saveNight } from '@/stores/nights/nightActions';
import { rewardIndexDocument } from '@/stores/rewards/rewardDocuments';
import { completeActivity } from '@/stores/routine/routineActions';
import { createDevSettings } from '@dev/fakes/devSettings';
import { createFakeEntitlement } from '@dev/fakes/fakeBilling';
import { createFakeServices } from '@dev/fakes/fakeServices';
import { createMemoryStorage } from '@dev/fakes/memoryStorage';
import { SCENARIOS } from '@dev/scenarios/scenarios';
import { seedScenario, startHeadlessApp } from '@dev/scenarios/seedScenario';

import { buildNight } from './builders';

/**
 * The fakes of one phone, with `scenario` already stored. A null `scenario` is a fresh install.
 * `time` is local unless it has an offset.
 */
export async function createTestPhone({
  scenario = SCENARIOS.empty,
  time = '2027-01-11T08:10',
  isPremium = false,
  settings: overrides = {},
} = {}) {
  const purchase = isPremium ? createFakeEntitlement('year', new Date(time)) : null;
  const settings = createDevSettings({ purchase, ...overrides });
  const storage = createMemoryStorage();
  const services = createFakeServices(settings, storage);
  const setTime = (nextTime) => services.clock.setTime(new Date(nextTime));
  setTime(time);
  if (scenario) await seedScenario(services, scenario);
  return { settings, storage, services, setTime };
}

/** A test phone whose stores are running, without a UI. */
export async function startTestApp(options) {
  const phone = await createTestPhone(options);
  return { ...phone, context: await startHeadlessApp(phone.services) };
}

/** Reads `document` after a restart, so that only stored data counts. */
export async function readStoredDocument({ services }, document) {
  const { database } = await startHeadlessApp(services);
  return database.runTransaction(({ read }) => read(document));
}

export async function readRewardTotals(phone) {
  return getRewardTotals(await readStoredDocument(phone, rewardIndexDocument));
}

/** Saves the wizard answers of `buildNight`, replacing any night of that date. */
export function logNight({ context }, inputOverrides) {
  return saveNight(context, { night: buildNight(inputOverrides), canReplace: true });
}

export async function completeActivities({ context }, kinds) {
  for (const kind of kinds) await completeActivity(context, { kind });
}
