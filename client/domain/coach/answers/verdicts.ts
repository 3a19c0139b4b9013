import { FREQUENT_AWAKENINGS, LONG_SLEEP_MIN, SLOW_ONSET_MIN } from '../../brief/findings';
import { formatDuration } from '../../format/duration';
import type { Night } from '../../nights/night';
import { rateNight, type NightRating } from '../../nights/rating';
import { computeAverageNight } from '../averageNight';
import { getSleepNeed, type CoachData } from '../coachData';
import { computeMetric, hasEstimatedStages, METRICS, type MetricTopic } from '../metrics';

/** How a metric stands against general guidance. */
export interface Verdict {
  sentence: string;
  isConcern: boolean;
}

const TYPICAL_PERCENT = { deepSleep: [13, 23], remSleep: [20, 25] } as const;

const SCORE_VERDICTS: Record<NightRating, Verdict> = {
  excellent: { sentence: 'That is an excellent score.', isConcern: false },
  good: { sentence: 'That is a good score.', isConcern: false },
  fair: { sentence: 'That is a fair score, with room to improve.', isConcern: true },
  poor: { sentence: 'That is a low score.', isConcern: true },
  short: { sentence: 'The score is generous: under 6 hours is short sleep.', isConcern: true },
  unrested: {
    sentence: 'You didn’t feel rested, though, and that counts for more than the score.',
    isConcern: true,
  },
};

function evaluateDuration(sleepMin: number, data: CoachData): Verdict {
  const { minimumMin, recommendation } = getSleepNeed(data);
  if (sleepMin < minimumMin) {
    const shortfall = formatDuration(minimumMin - sleepMin);
    return { sentence: `That is ${shortfall} short of the ${recommendation}.`, isConcern: true };
  }
  const sentence =
    sleepMin > LONG_SLEEP_MIN
      ? 'That is long. It often follows short nights or illness; tell a doctor if it lasts.'
      : `That meets the ${recommendation}.`;
  return { sentence, isConcern: false };
}

function evaluateStage(topic: keyof typeof TYPICAL_PERCENT, nights: Night[]): Verdict {
  if (hasEstimatedStages(nights)) {
    const sentence = 'It takes a wearable to measure stages, so don’t read much into that figure.';
    return { sentence, isConcern: false };
  }
  const percent = computeMetric(METRICS[topic], nights);
  const [minimum, maximum] = TYPICAL_PERCENT[topic];
  const position = percent < minimum ? 'below' : percent > maximum ? 'above' : 'within';
  return {
    sentence: `That is ${position} the typical ${minimum} to ${maximum}%, though wearables only approximate stages.`,
    isConcern: position === 'below',
  };
}

export function evaluateMetric(topic: MetricTopic, nights: Night[], data: CoachData): Verdict {
  const value = computeMetric(METRICS[topic], nights);
  switch (topic) {
    case 'score':
      return SCORE_VERDICTS[rateNight(computeAverageNight(nights))];
    case 'duration':
      return evaluateDuration(value, data);
    case 'latency':
      return value >= SLOW_ONSET_MIN
        ? { sentence: 'That is slow: under 30 minutes is typical.', isConcern: true }
        : { sentence: 'Anything under 30 minutes is typical.', isConcern: false };
    case 'awakenings':
      return value >= FREQUENT_AWAKENINGS
        ? { sentence: 'That is more than the typical once or twice.', isConcern: true }
        : { sentence: 'Waking briefly once or twice is typical.', isConcern: false };
    case 'deepSleep':
    case 'remSleep':
      return evaluateStage(topic, nights);
  }
}
