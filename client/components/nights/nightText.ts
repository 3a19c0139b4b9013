import { palette } from '@/constants/theme';
import type { DateFormatter } from '@/domain/format/dateFormatter';
import type { ManualNightError } from '@/domain/nights/manualNight';
import type { Night, StageMinutes } from '@/domain/nights/night';
import type { NightRating } from '@/domain/nights/rating';
import { getSleepTimes } from '@/domain/nights/sleepPeriod';

export const NIGHT_ERROR_MESSAGES: Record<ManualNightError, string> = {
  futureDate: 'That night has not happened yet.',
  timeInBedTooLong: 'Wake time must be after bedtime, at most 16 hours later.',
  timeInBedTooShort: 'A night is at least one hour.',
  noSleepTime: 'These numbers leave no time asleep.',
};

export const RATING_STYLES: Record<NightRating, { label: string; color: string }> = {
  excellent: { label: 'Excellent', color: palette.action },
  good: { label: 'Good', color: palette.action },
  short: { label: 'Short night', color: palette.stardust },
  unrested: { label: 'Not restful', color: palette.stardust },
  fair: { label: 'Fair', color: palette.stardust },
  poor: { label: 'Poor', color: palette.error },
};

export const RESTFULNESS_NAMES = ['Exhausted', 'Tired', 'Okay', 'Rested', 'Fully refreshed'];

export const SLEEP_STAGES: { key: keyof StageMinutes; label: string }[] = [
  { key: 'awakeMin', label: 'Awake' },
  { key: 'lightMin', label: 'Light' },
  { key: 'deepMin', label: 'Deep' },
  { key: 'remMin', label: 'REM' },
];

/** Which of the night's figures were measured, and which are estimates. */
export function describeProvenance(night: Night): string {
  if (night.source === 'manual') {
    return 'Stages, heart rate and oxygen are estimated from your answers. They are not measurements, and not medical advice.';
  }
  const origin = `Measured by ${night.sourceName ?? 'your wearable'}${night.edited ? ', then edited by you' : ''}.`;
  const estimateNote = night.stagesEstimated
    ? ' The stages are estimated from your time asleep.'
    : '';
  return `${origin}${estimateNote} Wearables can be wrong, and this is not medical advice.`;
}

/** "23:00 – 07:00", at the clock times where the user slept. */
export function formatSleepPeriod(night: Night, { formatTime }: DateFormatter): string {
  const { bedTime, wakeTime } = getSleepTimes(night);
  return `${formatTime(bedTime)} – ${formatTime(wakeTime)}`;
}
