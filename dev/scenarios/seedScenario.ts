import { computeManualNight } from '@/domain/nights/manualNight';
import { computeLevelProgress } from '@/domain/rewards/levels';
import { getRewardTotals, listReachedMilestones } from '@/domain/rewards/rewardIndex';
import {
  getMonthKey,
  getRoutineDay,
  getTrailingRange,
  listDates,
  shiftDate,
  toLocalInstant,
  type CalendarDate,
} from '@/domain/time/calendarDate';
import { shiftClockTime } from '@/domain/time/clockTime';
import type { AppServices } from '@/services/appServices';
import type { AppContext } from '@/stores/appContext';
import { recordNight } from '@/stores/nights/nightActions';
import type { Transaction } from '@/stores/persistence/storedDocument';
import { refreshEntitlement } from '@/stores/premium/entitlement';
import { createProfile } from '@/stores/profile/profile';
import { markCelebrated } from '@/stores/rewards/celebrations';
import { rewardIndexDocument } from '@/stores/rewards/rewardDocuments';
import { recordActivity, type ActivityCompletion } from '@/stores/routine/routineActions';
import { startApp } from '@/stores/startApp';

import type { Scenario } from './scenarios';
import {
  generateHabits,
  generateNightInput,
  getDailyNoise,
  SLEEPERS,
  type Sleeper,
} from './sleepers';

/** Starts the stores without a UI. */
export function startHeadlessApp(services: AppServices): Promise<AppContext> {
  return startApp(services, () => undefined);
}

/** Onboards a user into empty storage, and plays `scenario` through the app's own actions. */
export async function seedScenario(services: AppServices, scenario: Scenario): Promise<void> {
  const { dayCount, sleeper = SLEEPERS.typical, endsDaysAgo = 0, gapProbability = 0 } = scenario;
  const context = await startHeadlessApp(services);
  const { bedtimeTarget, wakeTarget } = sleeper;
  await createProfile(context, {
    birthYear: 1992,
    sex: null,
    source: 'manual',
    bedtimeTarget,
    wakeTarget,
  });
  // As at start-up, an unreachable store leaves the user on the free plan.
  await refreshEntitlement(context).catch(() => undefined);

  const today = getRoutineDay(services.clock.getCurrentTime());
  const dates = listDates(getTrailingRange(shiftDate(today, -endsDaysAgo), dayCount)).filter(
    (date) => getDailyNoise(date, 11) >= gapProbability,
  );
  // One transaction a month keeps each journal value far below Android's 2 MB limit.
  for (const month of new Set(dates.map(getMonthKey))) {
    await context.database.runTransaction(async (transaction) => {
      for (const date of dates.filter((candidate) => candidate.startsWith(month))) {
        await playNight(transaction, date, sleeper, services.createId());
        if (scenario.hasRoutine !== false && date < today)
          await playEvening(transaction, date, sleeper);
      }
    });
  }
  if (dayCount > 0) await markEverythingCelebrated(context);
}

async function playNight(
  transaction: Transaction,
  date: CalendarDate,
  sleeper: Sleeper,
  id: string,
): Promise<void> {
  const now = toLocalInstant(date, '16:30');
  const result = computeManualNight(generateNightInput(date, sleeper), { id, now });
  if ('error' in result)
    throw new Error(`The generated night of ${date} is invalid: ${result.error}`);
  await recordNight(transaction, result.night, now);
}

async function playEvening(
  transaction: Transaction,
  date: CalendarDate,
  sleeper: Sleeper,
): Promise<void> {
  const { caffeineCups, exerciseMin, stress, mood } = generateHabits(date);
  const lastCupTime = shiftClockTime(sleeper.bedtimeTarget, -720 + caffeineCups * 75);
  const completions: ActivityCompletion[] = [
    {
      kind: 'caffeine',
      answers: { caffeineCups, lastCaffeineAt: caffeineCups > 0 ? lastCupTime : null },
    },
    { kind: 'stretch', answers: { exerciseMin } },
    { kind: 'journal', answers: { stress, mood } },
    { kind: 'screenOff' },
    { kind: 'breathing' },
  ];
  const completionCount = 3 + Math.floor(getDailyNoise(date, 12) * 3);
  for (const completion of completions.slice(0, completionCount)) {
    await recordActivity(transaction, completion, toLocalInstant(date, '21:30'));
  }
}

async function markEverythingCelebrated(context: AppContext): Promise<void> {
  const index = await context.database.runTransaction(({ read }) => read(rewardIndexDocument));
  await markCelebrated(context, {
    level: computeLevelProgress(getRewardTotals(index).levelXp, 'premium').level,
    milestoneDayCount: listReachedMilestones(index).at(-1)?.dayCount ?? 0,
    hasSeenStardustTooltip: true,
  });
}
