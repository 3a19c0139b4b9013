import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { RecordedInstant } from './recordedInstant';
import type { SleepSession } from './sleepSession';
import { visitInSteps, type Steps } from './steps';
import { fillMissingVitals } from './vitals';

/** The sessions of one source that form one night, ordered by start. */
export interface SessionGroup {
  sessions: [SleepSession, ...SleepSession[]];
  end: RecordedInstant;
}

interface GroupedSessions {
  groups: SessionGroup[];
  duplicates: SleepSession[];
}

const MAX_GAP_MS = 2 * millisecondsInHour;
/** Vendors round their times and totals, so figures this close count as equal. */
export const ROUNDING_TOLERANCE_MIN = 5;

/** Joins the sessions of each source that are at most two hours apart. */
export function* groupSessions(sessions: SleepSession[]): Steps<GroupedSessions> {
  const groups: SessionGroup[] = [];
  const duplicates: SleepSession[] = [];
  const latestGroupBySource = new Map<string, SessionGroup>();
  const sortedSessions = [...sessions].sort(
    (first, second) => first.start.epochMs - second.start.epochMs,
  );

  yield* visitInSteps(sortedSessions, (session) => {
    const group = latestGroupBySource.get(session.sourceName);
    if (group && session.start.epochMs - group.end.epochMs <= MAX_GAP_MS) {
      const duplicate = addSession(group, session);
      if (duplicate) duplicates.push(duplicate);
    } else {
      const newGroup: SessionGroup = { sessions: [session], end: session.end };
      groups.push(newGroup);
      latestGroupBySource.set(session.sourceName, newGroup);
    }
  });
  return { groups, duplicates };
}

/**
 * Overlapping intervals can be resolved later, but overlapping totals would count twice. Of two
 * such sessions, `group` keeps the one with more sleep, and the other is returned.
 */
function addSession(group: SessionGroup, session: SleepSession): SleepSession | null {
  const lastIndex = group.sessions.length - 1;
  const last = group.sessions[lastIndex];
  const overlapMin = (group.end.epochMs - session.start.epochMs) / millisecondsInMinute;

  if (last?.totals && session.totals && overlapMin > ROUNDING_TOLERANCE_MIN) {
    const [kept, duplicate] =
      session.totals.sleepMin > last.totals.sleepMin ? [session, last] : [last, session];
    group.sessions[lastIndex] = fillMissingVitals(kept, duplicate);
    group.end = kept.end;
    return duplicate;
  }

  group.sessions.push(session);
  if (session.end.epochMs > group.end.epochMs) group.end = session.end;
  return null;
}
