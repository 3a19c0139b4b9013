import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import path from 'node:path';
import { z } from 'zod';

import { decodeFakeReceipt } from '@dev/fakes/fakeReceipt';
import { profileSchema } from '@shared/profile';

import { createAdjustableClock } from './adjustableClock';
import { devCoach } from './devCoach';
import { createTestLogin } from './testLogin';
import { parseRequest } from '../../server/callable';
import { createFunctions } from '../../server/createFunctions';
import type { ServerServices } from '../../server/services';

const clockRequestSchema = z.object({ now: z.iso.datetime({ offset: true }).nullable() });

const app = initializeApp();
// The file is outside the bundle's directory, where any change makes the emulator reload.
const clock = createAdjustableClock(path.join(__dirname, '../clock-offset'));
const services: ServerServices = {
  auth: getAuth(app),
  firestore: getFirestore(app),
  clock,
  coach: devCoach,
  receiptVerifier: { verifyReceipt: async (receipt) => decodeFakeReceipt(receipt) },
};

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
} = createFunctions(services);

export const setServerClock = onCall<unknown>(({ data }) => {
  const { now } = parseRequest(clockRequestSchema, data);
  clock.setCurrentTime(now === null ? null : new Date(now));
});

export const runExpireBattles = onCall(() =>
  expireBattles.run({ scheduleTime: clock.getCurrentTime().toISOString() }),
);

export const createTestLoginToken = onCall<unknown>(({ data }) =>
  createTestLogin(services, parseRequest(profileSchema, data).nickname),
);
