import type { QuestionCodes } from '@shared/coach/question';

import type { CoachData } from '../coachData';
import type { ComparisonRow } from '../reply';
import type { Scope } from '../scope';
import type { StepKind } from '../steps';

export interface AnswerContext extends QuestionCodes {
  data: CoachData;
  /** Null when the user has no recent night. */
  scope: Scope | null;
  /** Selects among alternative wordings. */
  variant: number;
}

/** What the coach has to say about one topic. Null sentences are left out. */
export interface Answer {
  /** The direct answer. */
  lead: (string | null)[];
  comparison?: ComparisonRow[];
  /** Evidence and caveats, which follow the comparison. */
  details?: (string | null)[];
  /** Alternative next steps, most useful first. A reply gives one. */
  steps: StepKind[];
}

export const NO_NIGHTS_NOTE =
  'I have no recent nights of yours yet. Log one and I’ll answer from your own numbers.';
