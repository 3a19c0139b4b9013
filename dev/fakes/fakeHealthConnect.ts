import type {
  Permission,
  ReadRecordsOptions,
  RecordResult,
  RecordType,
} from 'react-native-health-connect';

import type { HealthConnectSleepRecord } from '@/services/health/healthConnectRecords';
import type { HealthConnectLibrary } from '@/services/health/healthConnectSource';

// The adapter's test data is built here, where the type checker holds it to the library's types.

interface FakeHealthConnectOptions {
  SleepSession?: HealthConnectSleepRecord[];
  HeartRate?: RecordResult<'HeartRate'>[];
  OxygenSaturation?: RecordResult<'OxygenSaturation'>[];
  grantedTypes?: RecordType[];
  sdkStatus?: number;
  /** A read that starts earlier is refused, as it is without the history permission. */
  firstReadableTime?: string;
}

interface SleepRecordOptions {
  stages?: [stage: number, start: string, end: string][];
  dataOrigin?: string;
  utcOffsetHours?: number;
}

const PAGE_SIZE = 1000;
const SAMSUNG_HEALTH = 'com.sec.android.app.shealth';

function toUtcText(time: string): string {
  return new Date(time).toISOString();
}

export function buildSleepRecord(
  start: string,
  end: string,
  { stages = [], dataOrigin = SAMSUNG_HEALTH, utcOffsetHours }: SleepRecordOptions = {},
): HealthConnectSleepRecord {
  return {
    startTime: toUtcText(start),
    endTime: toUtcText(end),
    startZoneOffset: null,
    endZoneOffset:
      utcOffsetHours === undefined ? null : { id: 'offset', totalSeconds: utcOffsetHours * 3600 },
    stages: stages.map(([stage, stageStart, stageEnd]) => ({
      stage,
      startTime: toUtcText(stageStart),
      endTime: toUtcText(stageEnd),
    })),
    metadata: { dataOrigin },
  };
}

export function buildHeartRateRecord(
  time: string,
  beatsPerMinute: number,
): RecordResult<'HeartRate'> {
  const startTime = toUtcText(time);
  const samples = [{ time: startTime, beatsPerMinute }];
  return { startTime, endTime: startTime, samples, metadata: { dataOrigin: SAMSUNG_HEALTH } };
}

export function buildOxygenRecord(
  time: string,
  percentage: number,
): RecordResult<'OxygenSaturation'> {
  return { time: toUtcText(time), percentage, metadata: { dataOrigin: SAMSUNG_HEALTH } };
}

export function createFakeHealthConnect(options: FakeHealthConnectOptions): HealthConnectLibrary {
  const { grantedTypes = ['SleepSession', 'HeartRate', 'OxygenSaturation'], sdkStatus = 3 } =
    options;
  const { firstReadableTime = '2000-01-01' } = options;
  const listPermissions = async (): Promise<Permission[]> =>
    grantedTypes.map((recordType) => ({ accessType: 'read', recordType }));

  async function readRecords(
    type: 'SleepSession' | 'HeartRate' | 'OxygenSaturation',
    { timeRangeFilter: range, pageToken }: ReadRecordsOptions,
  ): Promise<unknown> {
    if (range.operator !== 'between') throw new Error(`Unsupported operator "${range.operator}".`);
    if (!grantedTypes.includes(type) || range.startTime < toUtcText(firstReadableTime)) {
      throw Object.assign(new Error(`Reading ${type} is refused.`), { code: 'PERMISSION_ERROR' });
    }
    const matches = (options[type] ?? []).filter((record) => {
      const time = 'time' in record ? record.time : record.startTime;
      return time >= range.startTime && time < range.endTime;
    });
    const startIndex = Number(pageToken ?? 0);
    const endIndex = startIndex + PAGE_SIZE;
    return {
      records: matches.slice(startIndex, endIndex),
      pageToken: endIndex < matches.length ? String(endIndex) : null,
    };
  }

  return {
    getSdkStatus: async () => sdkStatus,
    initialize: async () => true,
    requestPermission: listPermissions,
    getGrantedPermissions: listPermissions,
    openHealthConnectSettings: () => undefined,
    // The compiler cannot relate `type` to the records that it selects.
    readRecords: readRecords as HealthConnectLibrary['readRecords'],
  };
}
