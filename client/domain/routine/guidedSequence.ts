export interface TimedStep {
  durationSec: number;
}

export interface SequencePosition<Step> {
  step: Step;
  stepIndex: number;
  remainingSec: number;
}

export interface BreathingStep extends TimedStep {
  phase: 'inhale' | 'hold' | 'exhale';
  /** Starts at 1. */
  cycleNumber: number;
}

export const BREATHING_CYCLE_COUNT = 4;

export const BREATHING_STEPS: BreathingStep[] = Array.from(
  { length: BREATHING_CYCLE_COUNT },
  (_, index): BreathingStep[] => [
    { phase: 'inhale', durationSec: 4, cycleNumber: index + 1 },
    { phase: 'hold', durationSec: 7, cycleNumber: index + 1 },
    { phase: 'exhale', durationSec: 8, cycleNumber: index + 1 },
  ],
).flat();

/** Returns null once `elapsedSec` reaches the end of the last step. */
export function findSequencePosition<Step extends TimedStep>(
  steps: Step[],
  elapsedSec: number,
): SequencePosition<Step> | null {
  let endSec = 0;
  for (const [stepIndex, step] of steps.entries()) {
    endSec += step.durationSec;
    if (elapsedSec < endSec) return { step, stepIndex, remainingSec: endSec - elapsedSec };
  }
  return null;
}
