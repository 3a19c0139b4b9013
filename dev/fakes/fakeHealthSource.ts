import { millisecondsInHour } from 'date-fns/constants';

import type { SleepSession, TimeWindow } from '@/domain/imports/sleepSession';
import type { VitalReading } from '@/domain/imports/vitalReadings';
import { listDates, toCalendarDate } from '@/domain/time/calendarDate';
import type { HealthSource } from '@/services/health/healthSource';

import type { DevSettingsStore } from './devSettings';
import { generateSleepSession } from '../scenarios/measuredSleep';
import { getDailyNoise } from '../scenarios/sleepers';

const SOURCE_NAME = 'Apple Watch';
const SLOW_READ_MS = 100;

/** A health store with one night for every date. A night appears once it has ended. */
export function createFakeHealthSource(settings: DevSettingsStore): HealthSource {
  const getAccess: HealthSource['getAccess'] = async () => settings.getState().healthAccess;
  return {
    storeName: 'Apple Health',
    getAccess,
    requestAccess: getAccess,
    openSettings: async () => console.info('The health app would open here.'),

    async readSessions(window) {
      const { healthData } = settings.getState();
      if (healthData === 'fail') throw new Error('Injected fault in readSessions.');
      return healthData === 'none' ? [] : generateSessions(window);
    },

    async readVitals(window) {
      const { healthData } = settings.getState();
      if (healthData === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_READ_MS));
      const noise = getDailyNoise(toCalendarDate(new Date(window.endMs)), 30);
      const lowestOxygen = healthData === 'lowOxygen' ? 86 : 92 + noise * 3;
      return {
        heartRates: toReadings(
          [58, 52, 50, 55].map((rate) => rate + noise * 6),
          window,
        ),
        oxygenLevels: toReadings([97, 96, lowestOxygen, 98], window),
      };
    },
  };
}

function generateSessions({ startMs, endMs }: TimeWindow): SleepSession[] {
  const startDate = toCalendarDate(new Date(startMs));
  return listDates({ startDate, endDate: toCalendarDate(new Date(endMs)) })
    .map((date) => generateSleepSession(date, SOURCE_NAME))
    .filter(({ end }) => end.epochMs > startMs && end.epochMs <= endMs);
}

function toReadings(values: number[], { startMs }: TimeWindow): VitalReading[] {
  return values.map((value, index) => ({
    sourceName: SOURCE_NAME,
    epochMs: startMs + index * millisecondsInHour,
    value,
  }));
}
