import type {
  BaseSample,
  CategoryValueSleepAnalysis,
  GenericQueryOptions,
  QuantitySample,
} from '@kingstinct/react-native-healthkit';

import type { HealthKitLibrary, HealthKitSleepSample } from '@/services/health/healthKitSource';

// The adapter's test data is built here, where the type checker holds it to the library's types.

interface SampleOptions {
  sourceName?: string;
  timeZone?: string;
}

function buildBaseSample(start: string, end: string, options: SampleOptions): BaseSample {
  const { sourceName = 'Apple Watch' } = options;
  return {
    uuid: `${sourceName} ${start}`,
    startDate: new Date(start),
    endDate: new Date(end),
    hasUndeterminedDuration: false,
    metadata: {},
    sampleType: {
      identifier: 'sample',
      allowsRecalibrationForEstimates: false,
      isMinimumDurationRestricted: false,
      isMaximumDurationRestricted: false,
    },
    sourceRevision: {
      source: { name: sourceName, bundleIdentifier: 'com.apple.health' },
      operatingSystemVersion: '26.0.0',
    },
  };
}

export function buildSleepSample(
  value: CategoryValueSleepAnalysis,
  start: string,
  end: string,
  options: SampleOptions = {},
): HealthKitSleepSample {
  return {
    ...buildBaseSample(start, end, options),
    categoryType: 'HKCategoryTypeIdentifierSleepAnalysis',
    value,
    metadata: options.timeZone ? { HKTimeZone: options.timeZone } : {},
  };
}

export function buildQuantitySample(
  type: 'HeartRate' | 'OxygenSaturation',
  quantity: number,
  time: string,
  options: SampleOptions = {},
): QuantitySample {
  return {
    ...buildBaseSample(time, time, options),
    quantityType: `HKQuantityTypeIdentifier${type}`,
    quantity,
    unit: type === 'HeartRate' ? 'count/min' : '%',
  };
}

/** Like HealthKit, it matches samples that overlap the dates, and fails a query before a request. */
export function createFakeHealthKit(
  samples: (HealthKitSleepSample | QuantitySample)[],
): HealthKitLibrary {
  let isRequested = false;

  async function querySamples(
    type: string,
    { filter, limit }: GenericQueryOptions,
  ): Promise<unknown> {
    if (!isRequested) throw new Error('Authorization not determined.');
    const { startDate = new Date(0), endDate = new Date(8e15) } = filter?.date ?? {};
    const matches = samples.filter(
      (sample) =>
        ('categoryType' in sample ? sample.categoryType : sample.quantityType) === type &&
        sample.endDate >= startDate &&
        sample.startDate < endDate,
    );
    return limit > 0 ? matches.slice(0, limit) : matches;
  }

  return {
    isHealthDataAvailable: () => true,
    requestAuthorization: async () => (isRequested = true),
    getRequestStatusForAuthorization: async () => (isRequested ? 2 : 1),
    // The compiler cannot see that the filter selects samples of the requested type.
    queryCategorySamples: querySamples as HealthKitLibrary['queryCategorySamples'],
    queryQuantitySamples: querySamples as HealthKitLibrary['queryQuantitySamples'],
  };
}
