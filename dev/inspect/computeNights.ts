import { z } from 'zod';

import { computeManualNight, manualNightInputSchema } from '@/domain/nights/manualNight';

import { readJsonFile } from './readJsonFile';

/** One result per input, in order: a night, or the code of the rule that refused it. */
export async function computeNights(paths: string[]): Promise<unknown[]> {
  const entries = await readJsonFile(paths, z.array(z.unknown()));
  return entries.map((entry) => {
    const input = manualNightInputSchema.safeParse(entry);
    if (!input.success) return { error: 'invalidInput', message: z.prettifyError(input.error) };
    const result = computeManualNight(input.data, { id: crypto.randomUUID(), now: new Date() });
    return 'night' in result ? result.night : result;
  });
}
