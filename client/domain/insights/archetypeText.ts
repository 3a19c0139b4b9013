import { ARCHETYPE_THRESHOLDS, type Archetype, type ArchetypeCode } from './archetype';
import { GOOD_EFFICIENCY_PERCENT, type NightSummary } from './nightSummary';
import { describeSummary, type SummaryTopic } from './summaryText';
import type { DateFormatter } from '../format/dateFormatter';
import { formatDuration } from '../format/duration';
import { SLEEP_GOAL_MIN } from '../nights/night';
import { shiftClockTime } from '../time/clockTime';

export interface ArchetypeText {
  name: string;
  tagline: string;
  /** Set when the type is defined by a sleep stage and most stages are estimates. */
  estimateNote: string | null;
  traits: string[];
  /** The type's condition, and for a nearest match, that the user does not meet it. */
  basis: string;
  advice: string[];
  secondTrait: { name: string; description: string } | null;
}

interface ArchetypeWording {
  name: string;
  tagline: string;
  /** The first topic is the one that defines the type. */
  topics: [SummaryTopic, ...SummaryTopic[]];
  condition: string;
  advice: string;
}

/** A smaller shortfall against the sleep goal produces no advice. */
const MIN_ADVISED_SHORTFALL_MIN = 15;

export function describeArchetype(
  { code, isNearestMatch, secondCode, summary }: Archetype,
  formatter: DateFormatter,
): ArchetypeText {
  const wordings = createWordings(summary, formatter);
  const facts = describeSummary(summary, formatter);
  const { name, tagline, topics, condition, advice } = wordings[code];
  const secondWording = secondCode && wordings[secondCode];
  const isStageType = code === 'deepDiver' || code === 'dreamWeaver';
  return {
    name,
    tagline: isNearestMatch ? 'A little of everything, and closest to this.' : tagline,
    estimateNote: isStageType && summary.stagesEstimated ? 'From estimated sleep stages' : null,
    traits: topics.map((topic) => facts[topic]),
    basis: isNearestMatch
      ? `No type fits you exactly, and this is the closest. A full match has ${condition}.`
      : `This type has ${condition}.`,
    advice: [advice, ...listShortfallAdvice(summary)],
    secondTrait: secondWording && {
      name: secondWording.name,
      description: facts[secondWording.topics[0]],
    },
  };
}

function listShortfallAdvice({ sleepMin }: NightSummary): string[] {
  const shortfallMin = SLEEP_GOAL_MIN - sleepMin;
  if (shortfallMin < MIN_ADVISED_SHORTFALL_MIN) return [];
  return [
    `You average ${formatDuration(shortfallMin)} less than the ${formatDuration(SLEEP_GOAL_MIN)} goal. Try making a little more room for sleep this week.`,
  ];
}

/** Each `advice` must also hold for a nearest match, so none assumes that `condition` is met. */
function createWordings(
  summary: NightSummary,
  { formatTime }: DateFormatter,
): Record<ArchetypeCode, ArchetypeWording> {
  const thresholds = ARCHETYPE_THRESHOLDS;
  const bedtime = formatTime(summary.medianBedtime);
  const formatTimeBeforeBed = (minuteCount: number): string =>
    formatTime(shiftClockTime(summary.medianBedtime, -minuteCount));

  return {
    sleepChampion: {
      name: 'Sleep Champion',
      tagline: 'High scores are your habit.',
      topics: ['score', 'sleep', 'efficiency'],
      condition: `an average score of ${thresholds.score} or more`,
      advice: `Keep your bedtime near ${bedtime}, and go by how you feel as well as by the score.`,
    },
    nightOwl: {
      name: 'Night Owl',
      tagline: 'You come alive after dark.',
      topics: ['bedtime', 'sleep', 'deviation'],
      condition: `a usual bedtime after ${formatTime(thresholds.lateBedtime)}`,
      advice: `If ${bedtime} suits your life, keep it steady. To move it earlier, try ${formatTimeBeforeBed(15)} for a week and get bright light soon after you wake.`,
    },
    earlyBird: {
      name: 'Early Bird',
      tagline: 'You turn in ahead of the crowd.',
      topics: ['bedtime', 'sleep', 'deviation'],
      condition: `a usual bedtime before ${formatTime(thresholds.earlyBedtime)}`,
      advice: `Protect your ${bedtime} bedtime: start winding down at ${formatTimeBeforeBed(60)}, even when others are still busy.`,
    },
    deepDiver: {
      name: 'Deep Diver',
      tagline: 'You sleep far below the surface.',
      topics: ['deep', 'sleep', 'awakenings'],
      condition: `${thresholds.deepPercent}% deep sleep or more`,
      advice: `Most deep sleep comes early, so keep the first hours after ${bedtime} cool, dark and quiet.`,
    },
    dreamWeaver: {
      name: 'Dream Weaver',
      tagline: 'Your nights leave room for dreams.',
      topics: ['rem', 'sleep', 'bedtime'],
      condition: `${thresholds.remPercent}% REM sleep or more`,
      advice: `Most REM comes near the end of sleep. Before an early alarm, go to bed ahead of your usual ${bedtime}.`,
    },
    powerNapper: {
      name: 'Power Napper',
      tagline: 'Short nights, little time awake.',
      topics: ['sleep', 'efficiency', 'bedtime'],
      condition: `under ${formatDuration(thresholds.sleepMin)} of sleep, while asleep for at least ${GOOD_EFFICIENCY_PERCENT}% of the time in bed`,
      advice: `Try going to bed at ${formatTimeBeforeBed(30)} instead of ${bedtime} for a week, and see how your days feel.`,
    },
    restlessWanderer: {
      name: 'Restless Wanderer',
      tagline: 'Your nights come in chapters.',
      topics: ['awakenings', 'efficiency', 'sleep'],
      condition: `${thresholds.awakenings} or more awakenings a night`,
      advice: `Put screens away at ${formatTimeBeforeBed(30)} and keep the room cool and dark. If waking leaves you tired most days, mention it to a doctor.`,
    },
    rhythmKeeper: {
      name: 'Rhythm Keeper',
      tagline: 'A clock could be set by your bedtime.',
      topics: ['deviation', 'bedtime', 'sleep'],
      condition: `a bedtime that varies by less than ${formatDuration(thresholds.bedtimeDeviationMin)}`,
      advice: `Aim for ${bedtime} on days off too, and keep your wake time steady as well.`,
    },
  };
}
