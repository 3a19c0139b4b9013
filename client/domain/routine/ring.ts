import { ARC_KINDS, listArcActivities, type ArcKind } from './activities';
import { countDoneActivities, type RoutineDay } from './routineDay';

export const ACTIVITIES_PER_ARC = 2;

export interface ArcProgress {
  kind: ArcKind;
  /** Capped at `ACTIVITIES_PER_ARC`. */
  doneCount: number;
  isClosed: boolean;
}

export function computeArcProgress(day: RoutineDay, kind: ArcKind): ArcProgress {
  const doneCount = Math.min(countDoneActivities(day, listArcActivities(kind)), ACTIVITIES_PER_ARC);
  return { kind, doneCount, isClosed: doneCount === ACTIVITIES_PER_ARC };
}

export function computeRing(day: RoutineDay): ArcProgress[] {
  return ARC_KINDS.map((kind) => computeArcProgress(day, kind));
}

export function countClosedArcs(day: RoutineDay): number {
  return computeRing(day).filter((arc) => arc.isClosed).length;
}

/** The fewest activities that would close the whole ring. */
export function countRemainingActivities(day: RoutineDay): number {
  return computeRing(day).reduce((count, arc) => count + ACTIVITIES_PER_ARC - arc.doneCount, 0);
}
