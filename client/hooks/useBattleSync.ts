import { useEffect, useState } from 'react';

import { isDueToCount } from '@/domain/battles/firstScores';
import { listUploadableScores } from '@/domain/battles/scoreQueue';
import type { CalendarDate } from '@/domain/time/calendarDate';
import { sendReceipt } from '@/stores/account/identity';
import { firstScoresDocument, scoreQueueDocument } from '@/stores/battles/battleDocuments';
import { countDueScores, countReviewedScore } from '@/stores/battles/queueScores';
import { uploadScores } from '@/stores/battles/uploadScores';
import { entitlementDocument } from '@/stores/premium/entitlement';

import { useAccount } from './useAccount';
import { useAppContext } from './useAppContext';
import { useBattleSubscription, useLoadedValue, useOpenBattles } from './useBattles';
import { useDocument } from './useDocuments';
import { useEnvironment } from './useEnvironment';

/** Lets the health sync that starts with the app replace half a night before it counts. */
const HEALTH_SYNC_GRACE_MS = 10_000;

/** Background work stores its progress and runs again, so a failure loses nothing. */
function runInBackground(work: Promise<void>): void {
  work.catch(() => undefined);
}

function useIsOnline(): boolean {
  const { connectivity } = useAppContext().services;
  const [isOnline, setIsOnline] = useState(false);
  useEffect(() => connectivity.subscribe(setIsOnline), [connectivity]);
  return isOnline;
}

/**
 * Follows open battles, uploads queued scores and sends a new receipt. It retries whenever `now`
 * changes: each minute, and on returning to the foreground. With no work it loads no Firebase.
 */
export function useBattleSync(): void {
  const context = useAppContext();
  const uid = useAccount()?.uid;
  const now = useEnvironment((environment) => environment.now);
  const isOnline = useIsOnline();
  // After a sign-in the stored list can lack battles that were started on another phone.
  const [wasSignedOut, setWasSignedOut] = useState(false);
  if (uid === undefined && !wasSignedOut) setWasSignedOut(true);
  useBattleSubscription(useOpenBattles().length > 0 || wasSignedOut);

  const queue = useLoadedValue(scoreQueueDocument);
  const hasUploads = uid !== undefined && listUploadableScores(queue, uid, now).length > 0;
  useEffect(() => {
    if (hasUploads && isOnline) runInBackground(uploadScores(context));
  }, [context, hasUploads, isOnline, now]);

  const hasDueScore = useLoadedValue(firstScoresDocument).some((score) => isDueToCount(score, now));
  useEffect(() => {
    if (!hasDueScore) return undefined;
    const timer = setTimeout(() => runInBackground(countDueScores(context)), HEALTH_SYNC_GRACE_MS);
    return () => clearTimeout(timer);
  }, [context, hasDueScore, now]);

  const receipt = useDocument(entitlementDocument)?.receipt;
  useEffect(() => {
    if (uid && receipt && isOnline) runInBackground(sendReceipt(context, uid));
  }, [context, uid, receipt, isOnline]);
}

/** Makes the synced night of `date` count in battles, for the screen that shows its review. */
export function useReviewedScore(date: CalendarDate): void {
  const context = useAppContext();
  useEffect(() => runInBackground(countReviewedScore(context, date)), [context, date]);
}
