import { roundHalfUp } from '../math';
import { encodeHypnogram } from './hypnogram';
import type { NightData, SkipReason } from './nightBatch';
import { toRecordedTimestamp } from './recordedInstant';
import type { SessionGroup } from './sessionGroups';
import { getDurationMinutes, type SleepSession, type StageInterval } from './sleepSession';
import { addTotals, computeStageMinutes, sumTimeline } from './stageMinutes';
import { buildTimeline } from './timeline';
import { combineVitals } from './vitals';
import { measureWakefulness } from './wakefulness';
import { computeEfficiency } from '../nights/night';
import { computeScore } from '../nights/score';
import { findTimeInBedError } from '../nights/sleepPeriod';
import { getRecordedDate } from '../time/timestamp';

type MeasuredNightResult = { night: NightData } | { error: SkipReason };

export function computeMeasuredNight({ sessions, end }: SessionGroup): MeasuredNightResult {
  const { start, sourceName } = sessions[0];
  const timeInBedMin = roundHalfUp(getDurationMinutes({ start, end }));
  const timeInBedError = findTimeInBedError(timeInBedMin);
  if (timeInBedError) return { error: timeInBedError };

  const intervals = collectIntervals(sessions);
  const timeline = intervals && buildTimeline(intervals, start.epochMs, end.epochMs);
  const sessionTotals = sessions.flatMap((session) => session.totals ?? []);
  const totals =
    sessionTotals.length > 0 ? sessionTotals.reduce(addTotals) : sumTimeline(timeline ?? []);
  if (totals.sleepMin < 1) return { error: 'noSleepTime' };

  const stages = computeStageMinutes(totals, timeInBedMin);
  const wakefulness = measureWakefulness(sessions, timeline, stages.awakeMin);
  // A source may record its offset on some sessions only, or on one end of a session.
  const knownOffsetMin = findUtcOffset(sessions);
  const bedAt = toRecordedTimestamp(start, knownOffsetMin);
  const wakeAt = toRecordedTimestamp(end, knownOffsetMin);

  return {
    night: {
      date: getRecordedDate(wakeAt),
      bedAt,
      wakeAt,
      ...wakefulness,
      restfulness: null,
      racingHeart: null,
      ...stages,
      ...combineVitals(sessions),
      hrEstimated: false,
      source: 'watch',
      score: computeScore({ ...stages, awakenings: wakefulness.awakenings }),
      efficiency: computeEfficiency(stages),
      sourceName,
      ...(timeline && { hypnogram: encodeHypnogram(timeline, start.epochMs) }),
    },
  };
}

/** Null when some of the sleep is known only as totals, which a timeline would show as awake. */
function collectIntervals(sessions: SleepSession[]): StageInterval[] | null {
  const isIncomplete = sessions.some(
    ({ totals, intervals = [] }) => totals && intervals.every(({ stage }) => stage === 'awake'),
  );
  return isIncomplete ? null : sessions.flatMap((session) => session.intervals ?? []);
}

function findUtcOffset(sessions: SleepSession[]): number | undefined {
  return sessions
    .map(({ start, end }) => end.utcOffsetMin ?? start.utcOffsetMin)
    .find((utcOffsetMin) => utcOffsetMin !== undefined);
}
