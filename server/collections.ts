import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
  FirestoreDataConverter,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import { battleIdSchema, battleSchema, type Battle } from '@shared/battles/battle';
import { COLLECTIONS } from '@shared/collections';
import { entitlementSchema, type Entitlement } from '@shared/entitlement';

/** The battles that were open at a user's latest enrollment. Some may since have ended. */
const enrollmentSchema = z.object({ battleIds: z.array(battleIdSchema) });
const createRequestSchema = z.object({ battleId: battleIdSchema });

function createConverter<Data extends DocumentData>(
  schema: z.ZodType<Data>,
): FirestoreDataConverter<Data> {
  return {
    toFirestore: (data: DocumentData) => data,
    fromFirestore: (snapshot) => schema.parse(snapshot.data()),
  };
}

export function getBattleCollection(firestore: Firestore): CollectionReference<Battle> {
  return firestore.collection(COLLECTIONS.battles).withConverter(createConverter(battleSchema));
}

export function getEntitlementCollection(firestore: Firestore): CollectionReference<Entitlement> {
  return firestore
    .collection(COLLECTIONS.entitlements)
    .withConverter(createConverter(entitlementSchema));
}

/** Has no converter, because clients write it and an invalid profile is not a server fault. */
export function getProfileRef(firestore: Firestore, uid: string): DocumentReference {
  return firestore.collection(COLLECTIONS.profiles).doc(uid);
}

export function getCoachUsageRef(firestore: Firestore, uid: string): DocumentReference {
  return firestore.collection(COLLECTIONS.coachUsage).doc(uid);
}

export function getEnrollmentRef(
  firestore: Firestore,
  uid: string,
): DocumentReference<z.infer<typeof enrollmentSchema>> {
  return firestore
    .collection('enrollments')
    .doc(uid)
    .withConverter(createConverter(enrollmentSchema));
}

/** Records which battle the `createBattle` request `requestId` created. */
export function getCreateRequestRef(
  firestore: Firestore,
  uid: string,
  requestId: string,
): DocumentReference<z.infer<typeof createRequestSchema>> {
  return getEnrollmentRef(firestore, uid)
    .collection('createRequests')
    .doc(requestId)
    .withConverter(createConverter(createRequestSchema));
}
