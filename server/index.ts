import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { productionCoach } from './coach/productionCoach';
import { createFunctions } from './createFunctions';

const app = initializeApp();

export const {
  acceptBattle,
  coachReply,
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
  coach: productionCoach,
  // The app has no billing vendor, so no receipt is valid.
  receiptVerifier: { verifyReceipt: async () => null },
});
