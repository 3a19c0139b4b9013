import type { z } from 'zod';

import { InvalidValueError } from './importError';

/** Validates `value`, and names the first rejected field in an `InvalidValueError`. */
export function parseFields<Fields>(schema: z.ZodType<Fields>, value: unknown): Fields {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const path = result.error.issues[0]?.path.join('.');
  throw new InvalidValueError(path ? `“${path}” is missing or not valid.` : 'it is not a record.');
}
