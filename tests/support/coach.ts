import { generateReply } from '@/domain/coach/generateReply';
import { parseQuestion } from '@/domain/coach/parser/parseQuestion';
import { toPlainText } from '@/domain/coach/reply';
import { createDateFormatter } from '@/domain/format/dateFormatter';
import { routineDaySchema } from '@/domain/routine/routineDay';
import { shiftDate } from '@/domain/time/calendarDate';

import { buildNight, buildNights } from './builders';

export const TODAY = '2027-01-11';

/** By default 14 equal nights of 7 h 32 min that score 96, the last of them today's. */
export function buildCoachData({ profile = {}, ...overrides } = {}) {
  return {
    nights: buildNights(14, TODAY),
    routineDays: [],
    profile: { birthYear: 1992, bedtimeTarget: '23:00', wakeTarget: '07:00', ...profile },
    now: new Date(`${TODAY}T18:00`),
    formatter: createDateFormatter({ languageTag: 'en-GB', uses24HourClock: true }),
    ...overrides,
  };
}

/** Nights that alternate: 1 cup and a score of 96, then 4 cups and a short night with a slow start. */
export function buildCaffeineData(nightCount = 20) {
  const entries = Array.from({ length: nightCount }, (_, index) => {
    const date = shiftDate(TODAY, index + 1 - nightCount);
    const hasMuch = index % 2 === 1;
    return {
      night: buildNight(hasMuch ? { date, bedTime: '00:00', latencyMin: 50 } : { date }),
      day: routineDaySchema.parse({ date: shiftDate(date, -1), caffeineCups: hasMuch ? 4 : 1 }),
    };
  });
  return buildCoachData({
    nights: entries.map(({ night }) => night),
    routineDays: entries.map(({ day }) => day),
  });
}

/** The reply to `text` without emphasis, and with ordinary spaces. */
export function getReplyText(text, data = buildCoachData(), variant = 0) {
  return toPlainText(generateReply(parseQuestion(text), data, variant)).replaceAll('\u00A0', ' ');
}
