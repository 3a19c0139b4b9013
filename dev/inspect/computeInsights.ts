import { z } from 'zod';

import { computeArchetype, type ArchetypeCode } from '@/domain/insights/archetype';
import { computePatterns, type Pattern } from '@/domain/insights/patterns';
import { computeRegularityIndex } from '@/domain/insights/regularity';
import { computeSignals, type HealthSignal } from '@/domain/insights/signals';
import { computeSleepAge } from '@/domain/insights/sleepAge';
import { computeManualNight, manualNightInputSchema } from '@/domain/nights/manualNight';
import type { Night } from '@/domain/nights/night';
import { habitLogSchema } from '@/domain/routine/habitLog';
import { calendarDateSchema, toLocalInstant } from '@/domain/time/calendarDate';

import { readJsonFile } from './readJsonFile';

const inputSchema = z.object({
  currentDate: calendarDateSchema,
  birthYear: z.int(),
  nights: z.array(manualNightInputSchema),
  habitLogs: z.array(habitLogSchema).default([]),
});

type PatternReport = { correlation: number | null; nightCount: number } | null;

/** A value is null where there is too little data. */
interface InsightsReport {
  archetype: ArchetypeCode | null;
  sleepAge: number | null;
  patterns: Record<string, PatternReport>;
  signals: Pick<HealthSignal, 'kind' | 'estimated'>[];
  regularityIndex: number | null;
}

/** As in the app, a refused night is not stored, and a later night replaces one of its date. */
function computeStoredNights({ nights, currentDate }: z.infer<typeof inputSchema>): Night[] {
  const now = toLocalInstant(currentDate, '23:59');
  const nightsByDate = new Map<string, Night>();
  for (const [index, input] of nights.entries()) {
    const result = computeManualNight(input, { id: String(index), now });
    if ('night' in result) nightsByDate.set(input.date, result.night);
    else console.warn(`Skipped nights[${index}], dated ${input.date}: ${result.error}`);
  }
  return [...nightsByDate.values()];
}

function toPatternReport(pattern: Pattern): PatternReport {
  if (pattern.status === 'needsNights') return null;
  return { correlation: pattern.correlation, nightCount: pattern.nightCount };
}

export async function computeInsights(paths: string[]): Promise<InsightsReport> {
  const input = await readJsonFile(paths, inputSchema);
  const { currentDate: today, birthYear, habitLogs } = input;
  const nights = computeStoredNights(input);
  const archetypeResult = computeArchetype(nights);
  const patterns = Object.values(computePatterns(nights, habitLogs, today));
  return {
    archetype: archetypeResult.status === 'ready' ? archetypeResult.archetype.code : null,
    sleepAge: computeSleepAge(nights, { birthYear, today })?.sleepAge ?? null,
    patterns: Object.fromEntries(
      patterns.map((pattern) => [pattern.habit, toPatternReport(pattern)]),
    ),
    signals: computeSignals(nights).map(({ kind, estimated }) => ({ kind, estimated })),
    regularityIndex: computeRegularityIndex(nights),
  };
}
