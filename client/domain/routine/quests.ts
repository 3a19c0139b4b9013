import { selectCyclically } from '../math';
import { listArcActivities, type ActivityKind } from './activities';
import { computeRing, countClosedArcs } from './ring';
import { countDoneActivities, type RoutineDay } from './routineDay';
import { countDaysBetween, type CalendarDate } from '../time/calendarDate';

export interface QuestFacts {
  day: RoutineDay;
  /** Whether a night with the routine day's date exists. */
  hasNight: boolean;
}

interface QuestRule {
  target: number;
  getProgress: (facts: QuestFacts) => number;
}

function requireActivities(target: number, kinds?: ActivityKind[]): QuestRule {
  return { target, getProgress: ({ day }) => countDoneActivities(day, kinds) };
}

/** Two hygiene activities alone must complete no quest, so that they earn exactly 20 XP. */
const QUEST_RULES = {
  logNight: { target: 1, getProgress: ({ hasNight }) => (hasNight ? 1 : 0) },
  breathing: requireActivities(1, ['breathing']),
  journal: requireActivities(1, ['journal']),
  bedtimePlan: requireActivities(1, ['bedtimePlan']),
  stretch: requireActivities(1, ['stretch']),
  threeActivities: requireActivities(3),
  mentalArc: requireActivities(2, listArcActivities('mental')),
  physicalArc: requireActivities(2, listArcActivities('physical')),
  allHygiene: requireActivities(3, listArcActivities('hygiene')),
  everyArc: {
    target: 3,
    getProgress: ({ day }) => computeRing(day).filter((arc) => arc.doneCount > 0).length,
  },
  twoArcs: { target: 2, getProgress: ({ day }) => countClosedArcs(day) },
  fiveActivities: requireActivities(5),
} satisfies Record<string, QuestRule>;

export type QuestKind = keyof typeof QUEST_RULES;

/** A day has one quest of each tier. The tier sizes are coprime, so a set repeats after 60 days. */
const QUEST_TIERS: QuestKind[][] = [
  ['logNight', 'breathing', 'journal', 'bedtimePlan', 'stretch'],
  ['threeActivities', 'mentalArc', 'physicalArc', 'allHygiene'],
  ['everyArc', 'twoArcs', 'fiveActivities'],
];

/** Changing this date changes the quests of every day. */
const QUEST_EPOCH = '2027-01-11';

export interface Quest {
  kind: QuestKind;
  target: number;
  /** Capped at `target`. */
  progress: number;
}

export function listQuestKinds(date: CalendarDate): QuestKind[] {
  const dayIndex = countDaysBetween(QUEST_EPOCH, date);
  return QUEST_TIERS.map((tier) => selectCyclically(tier, dayIndex));
}

export function computeQuests(facts: QuestFacts): Quest[] {
  return listQuestKinds(facts.day.date).map((kind) => {
    const { target, getProgress } = QUEST_RULES[kind];
    return { kind, target, progress: Math.min(getProgress(facts), target) };
  });
}
