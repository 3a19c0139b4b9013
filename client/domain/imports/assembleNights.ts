import { computeMeasuredNight } from './measuredNight';
import {
  skipNight,
  type NightBatch,
  type NightData,
  type SkippedRecord,
  type SkipReason,
} from './nightBatch';
import { compareDates, getRejectionReason, haveOverlap, isBetterNight } from './nightRanking';
import { toRecordedTimestamp } from './recordedInstant';
import { groupSessions, ROUNDING_TOLERANCE_MIN } from './sessionGroups';
import { getDurationMinutes, type SleepSession } from './sleepSession';
import { scaleProgress, visitInSteps, type Steps } from './steps';
import { findTimeInBedError } from '../nights/sleepPeriod';
import { getRecordedDate } from '../time/timestamp';

/** Turns the sessions of any number of sources, in any order, into at most one night per date. */
export function* assembleNights(sessions: SleepSession[]): Steps<NightBatch> {
  const skippedRecords: SkippedRecord[] = [];

  const usableSessions: SleepSession[] = [];
  const validation = visitInSteps(sessions, (session) => {
    const error = findSessionError(session);
    if (error) skippedRecords.push(skipSession(session, error));
    else usableSessions.push(session);
  });
  yield* scaleProgress(validation, 0, 0.05);

  const { groups, duplicates } = yield* scaleProgress(groupSessions(usableSessions), 0.05, 0.1);
  const duplicateReport = visitInSteps(duplicates, (duplicate) => {
    skippedRecords.push(skipSession(duplicate, 'duplicate'));
  });
  yield* scaleProgress(duplicateReport, 0.1, 0.15);

  const candidates: NightData[] = [];
  const computation = visitInSteps(groups, (group) => {
    const result = computeMeasuredNight(group);
    if ('night' in result) candidates.push(result.night);
    else skippedRecords.push(skipSession({ ...group.sessions[0], end: group.end }, result.error));
  });
  yield* scaleProgress(computation, 0.15, 0.9);

  // Sources are compared first, so that a nap with stages cannot displace a night without them.
  const bySleep = yield* scaleProgress(keepBestNights(candidates, haveOverlap), 0.9, 0.95);
  bySleep.nights.sort(compareDates);
  const byDate = yield* scaleProgress(keepBestNights(bySleep.nights, haveSameDate), 0.95, 1);
  return {
    nights: byDate.nights,
    skippedRecords: [...skippedRecords, ...bySleep.skippedRecords, ...byDate.skippedRecords],
  };
}

function haveSameDate(first: NightData, second: NightData): boolean {
  return first.date === second.date;
}

/** A short session is not an error here, because it may be one part of a night. */
function findSessionError(session: SleepSession): SkipReason | null {
  const durationMin = getDurationMinutes(session);
  if (Number.isNaN(durationMin) || durationMin < 0) return 'invalidRecord';
  if (session.isNap) return 'nap';
  if (findTimeInBedError(durationMin) === 'timeInBedTooLong') return 'timeInBedTooLong';
  if (!session.totals) return null;
  if (session.totals.sleepMin < 1) return findTimeInBedError(durationMin) ?? 'noSleepTime';
  return session.totals.sleepMin > durationMin + ROUNDING_TOLERANCE_MIN
    ? 'inconsistentDurations'
    : null;
}

function skipSession({ sourceName, end }: SleepSession, reason: SkipReason): SkippedRecord {
  if (Number.isNaN(end.epochMs)) return { reason, sourceName };
  return { reason, sourceName, date: getRecordedDate(toRecordedTimestamp(end)) };
}

/** Keeps the better of each two neighbours in `candidates` for which `haveConflict` holds. */
function* keepBestNights(
  candidates: NightData[],
  haveConflict: (first: NightData, second: NightData) => boolean,
): Steps<NightBatch> {
  const nights: NightData[] = [];
  const skippedRecords: SkippedRecord[] = [];
  yield* visitInSteps(candidates, (candidate) => {
    const currentBest = nights[nights.length - 1];
    if (!currentBest || !haveConflict(currentBest, candidate)) {
      nights.push(candidate);
      return;
    }
    const [kept, rejected] = isBetterNight(candidate, currentBest)
      ? [candidate, currentBest]
      : [currentBest, candidate];
    nights[nights.length - 1] = kept;
    skippedRecords.push(skipNight(rejected, getRejectionReason(rejected, kept)));
  });
  return { nights, skippedRecords };
}
