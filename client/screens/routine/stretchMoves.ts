import type { Point } from '@/components/graphics/geometry';
import type { TimedStep } from '@/domain/routine/guidedSequence';

export interface StretchMove extends TimedStep {
  name: string;
  instruction: string;
  /** A line figure in a 100 by 100 box whose floor is at y = 88. */
  figure: { head: Point; bodyPath: string };
}

export const STRETCH_MOVES: StretchMove[] = [
  {
    name: 'Neck release',
    instruction: 'Tip one ear toward your shoulder. Change sides halfway.',
    durationSec: 24,
    figure: {
      head: { x: 57, y: 27 },
      bodyPath: 'M50 41V72M50 44L36 58L29 73M50 44L71 35L66 18M50 72L26 79L56 85M50 72L74 79L44 85',
    },
  },
  {
    name: 'Reach up',
    instruction: 'Lift both arms and grow tall as you breathe in.',
    durationSec: 24,
    figure: {
      head: { x: 50, y: 25 },
      bodyPath: 'M50 37V60M50 39L35 28L39 11M50 39L65 28L61 11M50 60L43 85M50 60L57 85',
    },
  },
  {
    name: 'Side bend',
    instruction: 'Reach one arm over your head. Change sides halfway.',
    durationSec: 24,
    figure: {
      head: { x: 63, y: 29 },
      bodyPath: 'M56 39Q47 48 47 60M55 40Q42 16 70 13M55 40L64 52L60 66M47 60L37 85M47 60L57 85',
    },
  },
  {
    name: 'Forward fold',
    instruction: 'Soften your knees and let your head and arms hang.',
    durationSec: 24,
    figure: {
      head: { x: 69, y: 64 },
      bodyPath: 'M44 85H36L39 65L35 45Q52 34 62 53M60 51L55 68L54 83',
    },
  },
  {
    name: 'Child’s pose',
    instruction: 'Kneel, sit back and rest your arms out in front.',
    durationSec: 24,
    figure: {
      head: { x: 68, y: 70 },
      bodyPath: 'M14 85H42L23 72Q38 56 56 69L66 84H88',
    },
  },
];
