import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

/** One counted reply. It stops counting at `expiresAt`, or when it is refunded. */
const reservationSchema = z.object({ id: z.string(), expiresAt: z.iso.datetime() });
const reservationsSchema = z.array(reservationSchema).default([]);

/** `coachUsage/{uid}` and `coachInstallations/{installationId}`. The latter has only `free`. */
const usageSchema = z.object({ free: reservationsSchema, premium: reservationsSchema });
const dailyUsageSchema = z.object({ replyCount: z.int().default(0) });

export type Reservation = z.infer<typeof reservationSchema>;

/** Names no user, so deleting an account does not reset it. A TTL policy on `deleteAt` removes it. */
export function getInstallationRef(
  firestore: Firestore,
  installationId: string,
): DocumentReference {
  return firestore.collection('coachInstallations').doc(installationId.toLowerCase());
}

/** The project's count of free replies on the UTC date of `now`. */
export function getDailyUsageRef(firestore: Firestore, now: Date): DocumentReference {
  return firestore.collection('coachDailyUsage').doc(now.toISOString().slice(0, 10));
}

/** The reservations in `snapshot` that still count at `now`, earliest expiry first. */
export function parseUsage(snapshot: DocumentSnapshot, now: Date): z.infer<typeof usageSchema> {
  const { free, premium } = usageSchema.parse(snapshot.data() ?? {});
  const selectActive = (reservations: Reservation[]): Reservation[] =>
    reservations
      .filter(({ expiresAt }) => new Date(expiresAt) > now)
      .sort((first, second) => first.expiresAt.localeCompare(second.expiresAt));
  return { free: selectActive(free), premium: selectActive(premium) };
}

export function parseDailyCount(snapshot: DocumentSnapshot): number {
  return dailyUsageSchema.parse(snapshot.data() ?? {}).replyCount;
}
