import { readFile } from 'node:fs/promises';
import { z } from 'zod';

/** Reads the single file in `paths`, and rejects with a message that names what is wrong in it. */
export async function readJsonFile<Value>(
  paths: string[],
  schema: z.ZodType<Value>,
): Promise<Value> {
  const [path] = paths;
  if (!path || paths.length > 1) throw new Error(`Expected 1 file, received ${paths.length}.`);
  const result = schema.safeParse(parseJson(path, new TextDecoder().decode(await readFile(path))));
  if (!result.success) throw new Error(`${path} is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}

function parseJson(path: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`${path} is not UTF-8 JSON. ${String(error)}`);
  }
}
