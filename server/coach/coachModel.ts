import type { CallableOptions } from 'firebase-functions/https';

import type { Result } from '@shared/callables';
import type { CoachPrompt } from '@shared/coach/prompt';

export type ModelResult = Result<string, 'modelTimeout' | 'modelFailure'>;

export interface CoachModel {
  /** Resolves to complete, non-empty text or to the reason for its absence. It never rejects. */
  generateText(prompt: CoachPrompt): Promise<ModelResult>;
}

export interface CoachServices {
  model: CoachModel;
  /** The most free replies for the whole project per UTC day. */
  getDailyCap(): number;
  /** The secrets that `model` reads, which are bound to `coachReply` alone. */
  secrets: CallableOptions['secrets'];
}
