import { millisecondsInMinute } from 'date-fns/constants';

import { roundHalfUp } from '../math';
import type { SessionGroup } from './sessionGroups';
import type { SleepSession, StageInterval } from './sleepSession';
import { MAX_AWAKENINGS, type Night } from '../nights/night';

const MIN_AWAKENING_MS = 5 * millisecondsInMinute;
const AWAKE_MINUTES_PER_ESTIMATED_AWAKENING = 20;

/** Uses `timeline` when there is one, and otherwise the figures in `sessions`. */
export function measureWakefulness(
  sessions: SessionGroup['sessions'],
  timeline: StageInterval[] | null,
  awakeMin: number,
): Pick<Night, 'latencyMin' | 'awakenings'> {
  const exactLatencyMin = timeline ? measureLatency(timeline) : (sessions[0].latencyMin ?? 0);
  const latencyMin = Math.min(roundHalfUp(exactLatencyMin), awakeMin);
  const awakenings = timeline
    ? countTimelineAwakenings(timeline)
    : (countReportedAwakenings(sessions) ??
      (awakeMin - latencyMin) / AWAKE_MINUTES_PER_ESTIMATED_AWAKENING);
  return { latencyMin, awakenings: Math.min(Math.floor(awakenings), MAX_AWAKENINGS) };
}

function measureLatency([firstRun]: StageInterval[]): number {
  if (firstRun?.stage !== 'awake') return 0;
  return (firstRun.endMs - firstRun.startMs) / millisecondsInMinute;
}

/** An awake run at either end of `timeline` lies before sleep onset or after the final wake. */
function countTimelineAwakenings(timeline: StageInterval[]): number {
  return timeline
    .slice(1, -1)
    .filter((run) => run.stage === 'awake' && run.endMs - run.startMs >= MIN_AWAKENING_MS).length;
}

/** The vendor's counts plus the gaps between `sessions`, or null when a count is missing. */
function countReportedAwakenings(sessions: SleepSession[]): number | null {
  let awakeningCount = 0;
  let previousEndMs = Infinity;
  for (const session of sessions) {
    if (session.awakenings === undefined) return null;
    const followsGap = session.start.epochMs - previousEndMs >= MIN_AWAKENING_MS;
    awakeningCount += session.awakenings + (followsGap ? 1 : 0);
    previousEndMs = session.end.epochMs;
  }
  return awakeningCount;
}
