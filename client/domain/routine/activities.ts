import { z } from 'zod';

export const activityKindSchema = z.enum([
  'caffeine',
  'screenOff',
  'lightsOff',
  'stretch',
  'breathing',
  'journal',
  'bedtimePlan',
]);

export type ActivityKind = z.infer<typeof activityKindSchema>;
export type ArcKind = 'hygiene' | 'physical' | 'mental';

export const ACTIVITY_KINDS = activityKindSchema.options;
export const ARC_KINDS: ArcKind[] = ['hygiene', 'physical', 'mental'];

export const ACTIVITY_ARCS: Record<ActivityKind, ArcKind> = {
  caffeine: 'hygiene',
  screenOff: 'hygiene',
  lightsOff: 'hygiene',
  stretch: 'physical',
  breathing: 'physical',
  journal: 'mental',
  bedtimePlan: 'mental',
};

export function listArcActivities(arc: ArcKind): ActivityKind[] {
  return ACTIVITY_KINDS.filter((kind) => ACTIVITY_ARCS[kind] === arc);
}
