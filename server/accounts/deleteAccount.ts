import type { CallableResult } from '@shared/callables';

import {
  getBattleCollection,
  getCoachUsageRef,
  getEnrollmentRef,
  getEntitlementCollection,
  getProfileRef,
} from '../collections';
import type { CallerContext } from '../context';
import { readPages } from '../pagination';

/** Deletes the user last, so that the caller can retry after a failure at any step. */
export async function deleteAccount({
  auth,
  firestore,
  caller: { uid },
}: CallerContext): Promise<CallableResult<'deleteAccount'>> {
  // Enrollment requires the profile, so the user cannot enter a battle after this step.
  await getProfileRef(firestore, uid).delete();

  const battles = getBattleCollection(firestore).where('participantUids', 'array-contains', uid);
  for await (const page of readPages(battles)) {
    await Promise.all(page.map(({ ref }) => ref.delete()));
  }
  await Promise.all([
    firestore.recursiveDelete(getEnrollmentRef(firestore, uid)),
    getEntitlementCollection(firestore).doc(uid).delete(),
    getCoachUsageRef(firestore, uid).delete(),
  ]);

  await auth.deleteUser(uid);
  return { data: null };
}
