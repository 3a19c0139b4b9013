import type { ArchetypeCode } from '@/domain/insights/archetype';
import { computeManualNight, type ManualNightInput } from '@/domain/nights/manualNight';
import { getSleepMinutes, type Night } from '@/domain/nights/night';
import {
  getTrailingRange,
  listDates,
  toLocalInstant,
  type CalendarDate,
} from '@/domain/time/calendarDate';
import { shiftClockTime } from '@/domain/time/clockTime';
import type { AppServices } from '@/services/appServices';
import { recordNight } from '@/stores/nights/nightActions';

import { startHeadlessApp } from './seedScenario';
import { generateNightInput, SLEEPERS } from './sleepers';

function generateNight(date: CalendarDate, answers: Partial<ManualNightInput> = {}): Night {
  const input = { ...generateNightInput(date, SLEEPERS.typical), ...answers };
  const result = computeManualNight(input, {
    id: `night-${date}`,
    now: toLocalInstant(date, '16:30'),
  });
  if ('error' in result) throw new Error(`The night of ${date} is invalid: ${result.error}`);
  return result.night;
}

/** `count` consecutive wearable nights that end on `endDate`, with normal vitals by default. */
export function generateMeasuredNights(
  count: number,
  endDate: CalendarDate,
  overrides: Partial<Night> = {},
): Night[] {
  return listDates(getTrailingRange(endDate, count)).map((date) => ({
    ...generateNight(date),
    source: 'watch',
    stagesEstimated: false,
    hrEstimated: false,
    restfulness: null,
    snoring: null,
    racingHeart: null,
    ...overrides,
  }));
}

interface ArchetypeRecipe {
  answers: Partial<ManualNightInput>;
  /** Replaces the estimated shares of sleep, which cannot reach every type's threshold. */
  stageShares?: { deep: number; rem: number };
}

/** Each recipe keeps the mean score below 85, except Sleep Champion's. */
const ARCHETYPE_RECIPES: Record<ArchetypeCode, ArchetypeRecipe> = {
  sleepChampion: {
    answers: { bedTime: '22:45', wakeTime: '07:00', restfulness: 5, awakenings: 0 },
  },
  nightOwl: { answers: { bedTime: '01:20', wakeTime: '07:20' } },
  earlyBird: { answers: { bedTime: '21:15', wakeTime: '03:45', awakenings: 3 } },
  deepDiver: { answers: {}, stageShares: { deep: 0.24, rem: 0.16 } },
  dreamWeaver: { answers: {}, stageShares: { deep: 0.14, rem: 0.27 } },
  powerNapper: { answers: { bedTime: '00:00', wakeTime: '05:15', latencyMin: 5 } },
  restlessWanderer: { answers: { wakeTime: '06:45', awakenings: 4, restfulness: 1 } },
  rhythmKeeper: { answers: { wakeTime: '06:45', latencyMin: 40, restfulness: 1 } },
};

/** Fourteen nights that end on `endDate` and give the archetype `code`. */
export function generateArchetypeNights(code: ArchetypeCode, endDate: CalendarDate): Night[] {
  const { answers, stageShares } = ARCHETYPE_RECIPES[code];
  const { bedTime = '23:30' } = answers;
  return listDates(getTrailingRange(endDate, 14)).map((date, index) => {
    const night = generateNight(date, {
      wakeTime: '06:00',
      latencyMin: 20,
      awakenings: 2,
      restfulness: 2,
      ...answers,
      bedTime: shiftClockTime(bedTime, (index % 3) * 10),
    });
    if (!stageShares) return night;
    const sleepMin = getSleepMinutes(night);
    const deepMin = Math.round(sleepMin * stageShares.deep);
    const remMin = Math.round(sleepMin * stageShares.rem);
    return { ...night, deepMin, remMin, lightMin: sleepMin - deepMin - remMin };
  });
}

/** Stores `nights` while the app is not running. */
export async function seedNights(services: AppServices, nights: Night[]): Promise<void> {
  const { database } = await startHeadlessApp(services);
  await database.runTransaction(async (transaction) => {
    for (const night of nights)
      await recordNight(transaction, night, services.clock.getCurrentTime());
  });
}
