import { differenceInHours } from 'date-fns/differenceInHours';
import { z } from 'zod';

import { coachModeSchema, fallbackReasonSchema } from '../coach/coachMode';
import { selectCyclically } from '../math';
import type { BriefContext } from './briefContext';
import { listComparisonSentences } from './comparisonText';
import { listFindings } from './findings';
import { describeFinding } from './findingText';
import type { Night } from '../nights/night';
import { calendarDateSchema } from '../time/calendarDate';
import { timestampSchema } from '../time/timestamp';

const NEW_NIGHT_HOURS = 24;

/** A regenerated or upgraded brief. A night without one shows `generateBriefText` with variant 0. */
export const briefSchema = z.object({
  /** The date of the night. */
  date: calendarDateSchema,
  mode: coachModeSchema,
  /** Set when the brief was written on the phone because the cloud gave none. */
  fallbackReason: fallbackReasonSchema.optional(),
  text: z.string(),
  variant: z.int().min(0),
  createdAt: timestampSchema,
});

export type Brief = z.infer<typeof briefSchema>;

/** Only such a night's brief is upgraded, so that browsing History sends nothing. */
export function isNewlySaved(night: Night, now: Date): boolean {
  return differenceInHours(now, night.createdAt) < NEW_NIGHT_HOURS;
}

/** A comparison, one observation and one next step. Consecutive variants always differ. */
export function generateBriefText(context: BriefContext, variant: number): string {
  const findings = listFindings(context.night, context.baseline);
  const { observation, steps } = describeFinding(selectCyclically(findings, variant), context);
  const comparison = selectCyclically(listComparisonSentences(context), variant);
  const step = selectCyclically(steps, Math.floor(variant / findings.length));
  return `${comparison} ${observation} ${step}`;
}
