import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type * as HealthConnect from 'react-native-health-connect';

import type { TimeWindow } from '@/domain/imports/sleepSession';

import { toHeartRateReadings, toOxygenReading, toSession } from './healthConnectRecords';
import type { HealthAccess, HealthSource } from './healthSource';

export type HealthConnectLibrary = Pick<
  typeof HealthConnect,
  | 'getSdkStatus'
  | 'initialize'
  | 'requestPermission'
  | 'getGrantedPermissions'
  | 'readRecords'
  | 'openHealthConnectSettings'
>;
type Permissions = Parameters<HealthConnectLibrary['requestPermission']>[0];

const PERMISSIONS: Permissions = [
  { accessType: 'read', recordType: 'SleepSession' },
  { accessType: 'read', recordType: 'HeartRate' },
  { accessType: 'read', recordType: 'OxygenSaturation' },
  { accessType: 'read', recordType: 'ReadHealthDataHistory' },
];

// Written as numbers, because importing the library's constants evaluates it.
const UPDATE_REQUIRED: typeof HealthConnect.SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED = 2;
const AVAILABLE: typeof HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE = 3;
/** Readable without the history permission. */
const RECENT_HISTORY_MS = 30 * millisecondsInDay;
/** A heart rate record is a series, and is matched by its start, which can precede the window. */
const SERIES_LOOKBACK_MS = 4 * millisecondsInHour;

export function createHealthConnectSource(
  loadLibrary: () => Promise<HealthConnectLibrary>,
): HealthSource {
  async function checkAccess(
    listGranted: (library: HealthConnectLibrary) => Promise<Permissions>,
  ): Promise<HealthAccess> {
    const library = await loadLibrary().catch(() => null);
    const status = await library?.getSdkStatus();
    if (status === UPDATE_REQUIRED) return 'updateRequired';
    if (status !== AVAILABLE || !library || !(await library.initialize())) return 'unavailable';
    return canRead(await listGranted(library), 'SleepSession') ? 'granted' : 'denied';
  }

  return {
    storeName: 'Health Connect',
    requestAccess: () => checkAccess((library) => library.requestPermission(PERMISSIONS)),
    getAccess: () => checkAccess((library) => library.getGrantedPermissions()),
    openSettings: async () => (await loadLibrary()).openHealthConnectSettings(),

    async readSessions(window) {
      return (await readPermittedRecords(await loadLibrary(), 'SleepSession', window)).map(
        toSession,
      );
    },

    async readVitals(window) {
      const library = await loadLibrary();
      const granted = await library.getGrantedPermissions();
      const seriesWindow = { ...window, startMs: window.startMs - SERIES_LOOKBACK_MS };
      const [heartRates, oxygenLevels] = await Promise.all([
        canRead(granted, 'HeartRate')
          ? readPermittedRecords(library, 'HeartRate', seriesWindow)
          : [],
        canRead(granted, 'OxygenSaturation')
          ? readPermittedRecords(library, 'OxygenSaturation', window)
          : [],
      ]);
      return {
        heartRates: heartRates.flatMap(toHeartRateReadings),
        oxygenLevels: oxygenLevels.map(toOxygenReading),
      };
    },
  };
}

function canRead(granted: Permissions, type: HealthConnect.RecordType): boolean {
  return granted.some(({ accessType, recordType }) => accessType === 'read' && recordType === type);
}

/**
 * The library never lists the history permission as granted. So when a read of older data is
 * refused, this reads the part of `window` that needs no such permission.
 */
async function readPermittedRecords<Type extends HealthConnect.RecordType>(
  library: HealthConnectLibrary,
  type: Type,
  window: TimeWindow,
): Promise<HealthConnect.RecordResult<Type>[]> {
  try {
    return await readAllPages(library, type, window);
  } catch (error) {
    const startMs = Date.now() - RECENT_HISTORY_MS;
    if (!isPermissionError(error) || window.startMs >= startMs) throw error;
    return startMs < window.endMs ? readAllPages(library, type, { ...window, startMs }) : [];
  }
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'PERMISSION_ERROR';
}

async function readAllPages<Type extends HealthConnect.RecordType>(
  library: HealthConnectLibrary,
  type: Type,
  { startMs, endMs }: TimeWindow,
): Promise<HealthConnect.RecordResult<Type>[]> {
  const timeRangeFilter = {
    operator: 'between',
    startTime: new Date(startMs).toISOString(),
    endTime: new Date(endMs).toISOString(),
  } as const;
  const records: HealthConnect.RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await library.readRecords(type, { timeRangeFilter, pageToken });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}
