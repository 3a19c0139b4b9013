/** Invented nights in each vendor's layout. A CSV fixture is its rows, header first. */
export const CSV_FIXTURES = {
  ouraTrends: [
    'date,REM Sleep Duration,Total Bedtime ,Bedtime Start,Average Resting Heart Rate,Bedtime End,Deep Sleep Duration,Light Sleep Duration,Sleep Latency',
    '2026-03-14,6000,28800,2026-03-13T23:00:00.000-07:00,55.625,2026-03-14T07:00:00.000-07:00,4800,14400,600',
    '2026-03-15,,,,None,,,,',
  ],
  ouraSessions: [
    'day,type,bedtime_start,bedtime_end,light_sleep_duration,deep_sleep_duration,rem_sleep_duration,awake_time,latency,average_heart_rate',
    '2026-03-14,long_sleep,2026-03-13T23:00:00+01:00,2026-03-14T07:00:00+01:00,14400,4800,6000,3600,600,52.125',
    '2026-03-15,late_nap,2026-03-14T19:00:00+01:00,2026-03-14T20:30:00+01:00,4800,0,0,600,300,60',
  ],
  whoopSleeps: [
    'Cycle timezone,Sleep onset,Wake onset,Asleep duration (min),Light sleep duration (min),Deep (SWS) duration (min),REM duration (min),Nap',
    'UTC-07:00,2026-03-13 23:00:00,2026-03-14 07:00:00,430,250,80,100,false',
    'UTC-07:00,2026-03-14 08:00:00,2026-03-14 09:30:00,80,80,0,0,true',
  ],
  whoopCycles: [
    'Cycle timezone,Resting heart rate (bpm),Blood oxygen %,Average HR (bpm),Sleep onset,Wake onset,Light sleep duration (min),Deep (SWS) duration (min),REM duration (min)',
    'UTC-07:00,54,95.6,77,2026-03-13 23:00:00,2026-03-14 07:00:00,250,80,100',
    'UTC-07:00,,,81,,,,,',
  ],
  withings: [
    'from,to,light (s),deep (s),rem (s),awake (s),wake up,Duration to sleep (s),Average heart rate',
    '2026-03-13T23:00:00+01:00,2026-03-14T07:00:00+01:00,15000,4800,6000,3000,2,720,61',
    '2026-03-14T23:00:00+01:00,2026-03-15T06:00:00+01:00,14000,10000,0,1200,1,120,0',
  ],
  sleepCycleOld: [
    'Start,End,Sleep quality,Time in bed,Heart rate',
    '2026-03-13 23:00:00,2026-03-14 07:00:00,81%,8:00,72',
    '2026-03-14 22:00:00,2026-03-14 22:00:20,0%,0:00,',
  ],
  sleepCycleNew: [
    'Went to bed,Woke up,Sleep Quality,Time asleep (seconds),Asleep after (seconds),Did snore',
    '2026-03-13 23:00:00,2026-03-14 07:00:00,81%,24000.4,1200.2,true',
  ],
};

export const FITBIT_LOG = {
  logId: 7,
  dateOfSleep: '2026-03-14',
  startTime: '2026-03-13T23:00:00.000',
  endTime: '2026-03-14T06:00:00.000',
  minutesAsleep: 385,
  mainSleep: true,
  levels: {
    summary: {
      wake: { count: 31, minutes: 35 },
      light: { minutes: 205 },
      deep: { minutes: 80 },
      rem: { minutes: 100 },
    },
    data: [
      { dateTime: '2026-03-13T23:00:00.000', level: 'wake', seconds: 720 },
      { dateTime: '2026-03-13T23:12:00.000', level: 'deep', seconds: 4800 },
      { dateTime: '2026-03-14T00:32:00.000', level: 'wake', seconds: 480 },
      { dateTime: '2026-03-14T00:40:00.000', level: 'light', seconds: 13200 },
      { dateTime: '2026-03-14T04:20:00.000', level: 'rem', seconds: 6000 },
    ],
  },
};

export const GARMIN_RECORD = {
  sleepStartTimestampGMT: '2026-03-13T22:00:00.0',
  sleepEndTimestampGMT: '2026-03-14T06:00:00.0',
  sleepWindowConfirmationType: 'ENHANCED_CONFIRMED_FINAL',
  lightSleepSeconds: 15000,
  deepSleepSeconds: 4800,
  remSleepSeconds: 6000,
  awakeSleepSeconds: 3000,
  awakeCount: 3,
  spo2SleepSummary: { averageSPO2: 94.4, lowestSPO2: 87, averageHR: 56 },
};
