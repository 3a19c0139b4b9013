import { z } from 'zod';

import { selectCyclically } from '../math';
import type { BriefContext } from './briefContext';
import { listComparisonSentences } from './comparisonText';
import { listFindings } from './findings';
import { describeFinding } from './findingText';
import { calendarDateSchema } from '../time/calendarDate';
import { timestampSchema } from '../time/timestamp';

/** A regenerated brief. A night without one shows `generateBriefText` with variant 0. */
export const briefSchema = z.object({
  /** The date of the night. */
  date: calendarDateSchema,
  mode: z.enum(['cloud', 'device']),
  text: z.string(),
  variant: z.int().min(0),
  createdAt: timestampSchema,
});

export type Brief = z.infer<typeof briefSchema>;

/** A comparison, one observation and one next step. Consecutive variants always differ. */
export function generateBriefText(context: BriefContext, variant: number): string {
  const findings = listFindings(context.night, context.baseline);
  const { observation, steps } = describeFinding(selectCyclically(findings, variant), context);
  const comparison = selectCyclically(listComparisonSentences(context), variant);
  const step = selectCyclically(steps, Math.floor(variant / findings.length));
  return `${comparison} ${observation} ${step}`;
}
