import type * as HealthKit from '@kingstinct/react-native-healthkit';

import type { RecordedInstant } from '@/domain/imports/recordedInstant';
import type { SleepSession, SleepStage, TimeWindow } from '@/domain/imports/sleepSession';
import type { VitalReading } from '@/domain/imports/vitalReadings';

import type { HealthSource } from './healthSource';
import { findUtcOffsetMinutes } from './zoneOffset';

export type HealthKitLibrary = Pick<
  typeof HealthKit,
  | 'isHealthDataAvailable'
  | 'requestAuthorization'
  | 'getRequestStatusForAuthorization'
  | 'queryCategorySamples'
  | 'queryQuantitySamples'
>;
export type HealthKitSleepSample = HealthKit.CategorySampleTyped<typeof SLEEP>;

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const OXYGEN = 'HKQuantityTypeIdentifierOxygenSaturation';
const AUTHORIZATION = { toRead: [SLEEP, HEART_RATE, OXYGEN] } as const;

// The library's enums are written as numbers, because importing their values evaluates it.
const ALREADY_REQUESTED: HealthKit.AuthorizationRequestStatus.unnecessary = 2;
/** Null is "in bed", which is not a stage. */
const STAGES: Record<HealthKit.CategoryValueSleepAnalysis, SleepStage | null> = {
  0: null,
  1: 'asleep',
  2: 'awake',
  3: 'light',
  4: 'deep',
  5: 'rem',
};

export function createHealthKitSource(
  loadLibrary: () => Promise<HealthKitLibrary>,
  openHealthApp: () => Promise<void>,
): HealthSource {
  /** Null on a device without HealthKit, and in a build without the native module. */
  async function loadAvailableLibrary(): Promise<HealthKitLibrary | null> {
    const library = await loadLibrary().catch(() => null);
    return library?.isHealthDataAvailable() ? library : null;
  }

  return {
    storeName: 'Apple Health',
    openSettings: openHealthApp,

    async requestAccess() {
      const library = await loadAvailableLibrary();
      if (!library) return 'unavailable';
      return (await library.requestAuthorization(AUTHORIZATION)) ? 'granted' : 'denied';
    },

    async getAccess() {
      const library = await loadAvailableLibrary();
      if (!library) return 'unavailable';
      const status = await library.getRequestStatusForAuthorization(AUTHORIZATION);
      return status === ALREADY_REQUESTED ? 'granted' : 'denied';
    },

    async readSessions(window) {
      const library = await loadLibrary();
      return (await library.queryCategorySamples(SLEEP, createQuery(window))).map(toSession);
    },

    async readVitals(window) {
      const library = await loadLibrary();
      const query = createQuery(window);
      const [heartRates, oxygenFractions] = await Promise.all([
        library.queryQuantitySamples(HEART_RATE, { ...query, unit: 'count/min' }),
        library.queryQuantitySamples(OXYGEN, { ...query, unit: '%' }),
      ]);
      return {
        heartRates: heartRates.map((sample) => toReading(sample, sample.quantity)),
        // HealthKit's percent unit runs from 0 to 1.
        oxygenLevels: oxygenFractions.map((sample) => toReading(sample, sample.quantity * 100)),
      };
    },
  };
}

/** A `limit` of 0 returns every sample. */
function createQuery({ startMs, endMs }: TimeWindow): HealthKit.GenericQueryOptions {
  return { limit: 0, filter: { date: { startDate: new Date(startMs), endDate: new Date(endMs) } } };
}

function toSession(sample: HealthKitSleepSample): SleepSession {
  const start = toInstant(sample.startDate, sample.metadata.HKTimeZone);
  const end = toInstant(sample.endDate, sample.metadata.HKTimeZone);
  const stage = STAGES[sample.value];
  return {
    sourceName: sample.sourceRevision.source.name,
    start,
    end,
    intervals: stage ? [{ stage, startMs: start.epochMs, endMs: end.epochMs }] : undefined,
  };
}

function toInstant(date: Date, timeZone: string | undefined): RecordedInstant {
  return {
    epochMs: date.getTime(),
    utcOffsetMin: timeZone ? findUtcOffsetMinutes(timeZone, date) : undefined,
  };
}

function toReading(sample: HealthKit.BaseSample, value: number): VitalReading {
  const sourceName = sample.sourceRevision.source.name;
  return { sourceName, epochMs: sample.startDate.getTime(), value };
}
