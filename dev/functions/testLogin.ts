import { createHash, randomUUID } from 'node:crypto';

import { getProfileRef } from '../../server/collections';
import type { ServerServices } from '../../server/services';

/** Creates the account and profile of `nickname` if necessary, and returns a custom token. */
export async function createTestLogin(
  { auth, firestore }: ServerServices,
  nickname: string,
): Promise<string> {
  const email = `${createHash('sha256').update(nickname).digest('hex').slice(0, 8)}@duskwell.test`;
  const { users } = await auth.getUsers([{ email }]);
  const { uid } = users[0] ?? (await auth.createUser({ email, password: randomUUID() }));
  await getProfileRef(firestore, uid).set({ nickname });
  return auth.createCustomToken(uid);
}
