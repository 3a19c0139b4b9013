import { secondsInMinute } from 'date-fns/constants';
import type { Metadata, RecordResult } from 'react-native-health-connect';

import type { RecordedInstant } from '@/domain/imports/recordedInstant';
import type { SleepSession, SleepStage, StageInterval } from '@/domain/imports/sleepSession';
import type { VitalReading } from '@/domain/imports/vitalReadings';

type ZoneOffset = RecordResult<'OxygenSaturation'>['zoneOffset'];

/** The native module sends both offsets, which the library's type omits. */
export type HealthConnectSleepRecord = RecordResult<'SleepSession'> & {
  startZoneOffset?: ZoneOffset | null;
  endZoneOffset?: ZoneOffset | null;
};

/** 3 is out of bed and 7 is awake in bed. 0 (unknown) and 2 (sleeping) are sleep without a stage. */
const STAGES: Record<number, SleepStage> = {
  1: 'awake',
  3: 'awake',
  4: 'light',
  5: 'deep',
  6: 'rem',
  7: 'awake',
};

/** Health Connect identifies a source only by its package name. */
const APP_NAMES: Record<string, string> = {
  'com.fitbit.FitbitMobile': 'Fitbit',
  'com.garmin.android.apps.connectmobile': 'Garmin',
  'com.google.android.apps.fitness': 'Google Fit',
  'com.huami.watch.hmwatchmanager': 'Zepp',
  'com.northcube.sleepcycle': 'Sleep Cycle',
  'com.ouraring.oura': 'Oura',
  'com.sec.android.app.shealth': 'Samsung Health',
  'com.urbandroid.sleep': 'Sleep as Android',
  'com.whoop.android': 'WHOOP',
  'com.withings.wiscale2': 'Withings',
  'com.xiaomi.wearable': 'Mi Fitness',
  'fi.polar.polarflow': 'Polar',
};

export function toSession(record: HealthConnectSleepRecord): SleepSession {
  const start = toInstant(record.startTime, record.startZoneOffset);
  const end = toInstant(record.endTime, record.endZoneOffset);
  const intervals = (record.stages ?? []).map(({ stage, startTime, endTime }): StageInterval => ({
    stage: STAGES[stage] ?? 'asleep',
    startMs: Date.parse(startTime),
    endMs: Date.parse(endTime),
  }));
  // A session that lists no stage of sleep is asleep wherever it is not marked awake.
  if (intervals.every(({ stage }) => stage === 'awake')) {
    intervals.push({ stage: 'asleep', startMs: start.epochMs, endMs: end.epochMs });
  }
  return { sourceName: getSourceName(record.metadata), start, end, intervals };
}

export function toHeartRateReadings(record: RecordResult<'HeartRate'>): VitalReading[] {
  const sourceName = getSourceName(record.metadata);
  return record.samples.map(({ time, beatsPerMinute }) => ({
    sourceName,
    epochMs: Date.parse(time),
    value: beatsPerMinute,
  }));
}

export function toOxygenReading(record: RecordResult<'OxygenSaturation'>): VitalReading {
  const sourceName = getSourceName(record.metadata);
  return { sourceName, epochMs: Date.parse(record.time), value: record.percentage };
}

function toInstant(time: string, offset: ZoneOffset | null): RecordedInstant {
  return {
    epochMs: Date.parse(time),
    utcOffsetMin: offset ? offset.totalSeconds / secondsInMinute : undefined,
  };
}

function getSourceName(metadata: Metadata | undefined): string {
  const packageName = metadata?.dataOrigin || 'Health Connect';
  return APP_NAMES[packageName] ?? packageName;
}
