import { mean } from 'simple-statistics';

import { formatCount } from '@/domain/format/count';
import { formatDuration } from '@/domain/format/duration';
import type { CoachPrompt } from '@shared/coach/prompt';

/** Stands in for Gemini's text. It quotes `prompt`, which shows that the numbers arrived. */
export function createSampleCoachText({ nights }: CoachPrompt): string {
  const [latestNight] = nights;
  if (!latestNight) return 'Log a night and I can look at your numbers. (Sample reply)';
  const sleepTime = formatDuration(mean(nights.map((night) => night.sleepMin)));
  return [
    `Your latest night scored **${latestNight.score}**, and over ${formatCount(nights.length, 'night')} you averaged **${sleepTime}** of sleep.`,
    `Try getting up at ${latestNight.wakeTime} again next time. (Sample reply)`,
  ].join('\n\n');
}
