import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Entitlement } from '@shared/entitlement';

import type { CoachServices } from './coach/coachModel';

export interface Clock {
  getCurrentTime(): Date;
}

interface ReceiptVerifier {
  /** Resolves to null for an invalid `receipt`, and rejects when the store is unreachable. */
  verifyReceipt(receipt: string): Promise<Entitlement | null>;
}

export interface ServerServices {
  auth: Auth;
  firestore: Firestore;
  clock: Clock;
  receiptVerifier: ReceiptVerifier;
  coach: CoachServices;
}
