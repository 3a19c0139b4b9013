import { millisecondsInSecond } from 'date-fns/constants';

import { sumTimeline } from '@/domain/imports/stageMinutes';
import { getMonthKey, type CalendarDate } from '@/domain/time/calendarDate';
import { toTimestamp } from '@/domain/time/timestamp';

import { generateSleepSession } from './measuredSleep';
import type { FakeFile } from '../fakes/fakeFilePicker';

function formatLocalTime(epochMs: number): string {
  return toTimestamp(new Date(epochMs)).slice(0, 19);
}

export function generateOuraFile(dates: CalendarDate[]): FakeFile {
  const header =
    'day,type,bedtime_start,bedtime_end,light_sleep_duration,deep_sleep_duration,rem_sleep_duration,latency,average_heart_rate';
  const rows = dates.map((date) => {
    const { start, end, intervals } = generateSleepSession(date, 'Oura');
    const { sleepMin, deepMin = 0, remMin = 0 } = sumTimeline(intervals);
    const times = [start, end].map(({ epochMs }) => toTimestamp(new Date(epochMs)));
    const seconds = [sleepMin - deepMin - remMin, deepMin, remMin].map((minutes) => minutes * 60);
    return [date, 'long_sleep', ...times, ...seconds, 300, 54].join(',');
  });
  return { name: 'oura-sleep.csv', text: [header, ...rows].join('\n') };
}

/** One file per month, with stage intervals. */
export function generateFitbitFiles(dates: CalendarDate[]): FakeFile[] {
  return [...new Set(dates.map(getMonthKey))].map((month) => ({
    name: `sleep-${month}-01.json`,
    text: JSON.stringify(dates.filter((date) => date.startsWith(month)).map(generateFitbitLog)),
  }));
}

function generateFitbitLog(date: CalendarDate): unknown {
  const { start, end, intervals } = generateSleepSession(date, 'Fitbit');
  const { sleepMin, deepMin = 0, remMin = 0 } = sumTimeline(intervals);
  return {
    logId: start.epochMs,
    dateOfSleep: date,
    startTime: formatLocalTime(start.epochMs),
    endTime: formatLocalTime(end.epochMs),
    minutesAsleep: sleepMin,
    mainSleep: true,
    levels: {
      summary: {
        light: { minutes: sleepMin - deepMin - remMin },
        deep: { minutes: deepMin },
        rem: { minutes: remMin },
      },
      data: intervals.map(({ stage, startMs, endMs }) => ({
        dateTime: formatLocalTime(startMs),
        level: stage === 'awake' ? 'wake' : stage,
        seconds: (endMs - startMs) / millisecondsInSecond,
      })),
    },
  };
}
