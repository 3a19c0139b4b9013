import {
  isSleepTopic,
  PROMPT_NIGHT_COUNT,
  type CoachPrompt,
  type PromptNight,
} from '@shared/coach/prompt';
import type { QuestionCodes } from '@shared/coach/question';

import type { CoachData } from './coachData';
import type { Reply } from './reply';
import type { DateFormatter } from '../format/dateFormatter';
import { getSleepMinutes } from '../nights/night';
import { countDaysBetween, shiftDate, type CalendarDate } from '../time/calendarDate';
import { getRecordedTime } from '../time/timestamp';

const CLOCK_TIME_PATTERN = /\b([01]\d|2[0-3]):[0-5]\d\b/g;

/** The latest nights up to `endDate`, newest first. Estimated vitals are sent as null. */
export function createPromptNights(
  { nights, routineDays }: Pick<CoachData, 'nights' | 'routineDays'>,
  endDate: CalendarDate,
): PromptNight[] {
  const latestNights = nights.filter(({ date }) => date <= endDate).slice(-PROMPT_NIGHT_COUNT);
  return latestNights.reverse().map((night) => {
    const precedingDate = shiftDate(night.date, -1);
    const day = routineDays.find(({ date }) => date === precedingDate);
    return {
      daysAgo: countDaysBetween(night.date, endDate),
      bedTime: getRecordedTime(night.bedAt),
      wakeTime: getRecordedTime(night.wakeAt),
      score: night.score,
      sleepMin: getSleepMinutes(night),
      latencyMin: night.latencyMin,
      awakenings: night.awakenings,
      deepMin: night.deepMin,
      remMin: night.remMin,
      stagesEstimated: night.stagesEstimated,
      restfulness: night.restfulness,
      snoring: night.snoring,
      hrAvg: night.hrEstimated ? null : night.hrAvg,
      spo2Min: night.hrEstimated ? null : night.spo2Min,
      caffeineCups: day?.caffeineCups ?? null,
      exerciseMin: day?.exerciseMin ?? null,
      stress: day?.stress ?? null,
      mood: day?.mood ?? null,
    };
  });
}

/** Null for a question that is always answered on the phone, such as one about medication. */
export function createAnswerPrompt(
  { topics, intent, period }: QuestionCodes,
  nights: PromptNight[],
): CoachPrompt | null {
  if (!topics.every(isSleepTopic)) return null;
  return { task: 'answer', question: { topics, intent, period }, nights };
}

/** Splits the model's `text` into paragraphs, and converts its 24-hour times to the locale's. */
export function parseCloudReply(text: string, { formatTime }: DateFormatter): Reply {
  const paragraphs = text
    .replace(CLOCK_TIME_PATTERN, (time) => formatTime(time))
    .split('\n')
    .map((paragraph) => paragraph.trim());
  return { paragraphs: paragraphs.filter((paragraph) => paragraph !== ''), comparison: [] };
}
