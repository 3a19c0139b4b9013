import { roundHalfUp } from '../math';
import { MINUTES_PER_HOUR } from '../time/clockTime';

const NO_BREAK_SPACE = '\u00A0';

/** 452 gives "7 h 32 min", 480 gives "8 h" and 28 gives "28 min". */
export function formatDuration(durationMin: number): string {
  const totalMinutes = roundHalfUp(durationMin);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  const hourParts = hours > 0 ? [hours, 'h'] : [];
  const minuteParts = minutes > 0 || hours === 0 ? [minutes, 'min'] : [];
  return [...hourParts, ...minuteParts].join(NO_BREAK_SPACE);
}

/** For narrow columns: 258 gives "4 h 18" and 245 gives "4 h 05". */
export function formatCompactDuration(durationMin: number): string {
  const totalMinutes = roundHalfUp(durationMin);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (totalMinutes < MINUTES_PER_HOUR || minutes === 0) return formatDuration(totalMinutes);
  const paddedMinutes = String(minutes).padStart(2, '0');
  return `${formatDuration(totalMinutes - minutes)}${NO_BREAK_SPACE}${paddedMinutes}`;
}
