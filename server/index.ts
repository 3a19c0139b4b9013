import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from './createFunctions';

const app = initializeApp();

export const {
  acceptBattle,
  createBattle,
  declineBattle,
  deleteAccount,
  expireBattles,
  forfeitBattle,
  getBattleInvite,
  serveInvitePage,
  submitScore,
  syncEntitlement,
} = createFunctions({
  auth: getAuth(app),
  firestore: getFirestore(app),
  clock: { getCurrentTime: () => new Date() },
  // The app has no billing vendor, so no receipt is valid.
  receiptVerifier: { verifyReceipt: async () => null },
});
