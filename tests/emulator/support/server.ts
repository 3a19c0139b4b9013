import { z } from 'zod';

import { EMULATOR_SUITES } from '@dev/emulators/settings';
import { runExpireBattles, setServerClock } from '@dev/functions/devCallables';

import { createClient } from './clients';

const { projectId, host, ports } = EMULATOR_SUITES.test;
const DOCUMENTS_PATH = `v1/projects/${projectId}/databases/(default)/documents`;

const queryResponseSchema = z.array(
  z.object({ document: z.looseObject({ name: z.string() }).optional() }),
);

/** Calls the Firestore emulator's REST API as its administrator, who bypasses the rules. */
async function requestFirestore(method: string, path: string, body?: object): Promise<unknown> {
  const response = await fetch(`http://${host}:${ports.firestore}/${path}`, {
    method,
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path} failed: ${await response.text()}`);
  return response.json();
}

export async function clearDatabase(): Promise<void> {
  await requestFirestore('DELETE', `emulator/${DOCUMENTS_PATH}`);
}

/** `fields` holds REST API values, such as `{ stringValue: 'text' }`. */
export async function writeDocument(path: string, fields: object = {}): Promise<void> {
  await requestFirestore('PATCH', `${DOCUMENTS_PATH}/${path}`, { fields });
}

/** The paths of the documents, in any collection, whose path or content contains `text`. */
export async function findDocumentPaths(text: string): Promise<string[]> {
  const response = await requestFirestore('POST', `${DOCUMENTS_PATH}:runQuery`, {
    structuredQuery: { from: [{ allDescendants: true }] },
  });
  return queryResponseSchema
    .parse(response)
    .flatMap(({ document }) =>
      document && JSON.stringify(document).includes(text) ? document : [],
    )
    .map(({ name }) => name.replace(/^.*\/documents\//, ''));
}

export function setServerTime(instant: string): Promise<void> {
  return setServerClock(createClient().functions, new Date(instant));
}

export function runScheduledExpiry(): Promise<void> {
  return runExpireBattles(createClient().functions);
}
