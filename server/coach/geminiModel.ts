import { ApiError, FinishReason, GoogleGenAI } from '@google/genai';
import { warn } from 'firebase-functions/logger';

import type { CoachModel, ModelResult } from './coachModel';
import { SYSTEM_INSTRUCTION } from './systemInstruction';

const DEFAULT_TIMEOUT_MS = 20_000;
/** Thinking tokens count toward this limit, so it is far above the length of a reply. */
const MAX_OUTPUT_TOKENS = 2048;

interface GeminiSettings {
  apiKey: string;
  model: string;
  baseUrl?: string;
  timeoutMs?: number;
}

/** Logs only `cause`, a status or reason code, because an error message can quote the prompt. */
function reportFailure(cause: string | number): ModelResult {
  warn('Gemini gave no usable reply.', { cause });
  return { error: cause === 'timeout' ? 'modelTimeout' : 'modelFailure' };
}

/** `getSettings` runs per request, because secrets and parameters have no value at load time. */
export function createGeminiModel(getSettings: () => GeminiSettings): CoachModel {
  return {
    async generateText(prompt) {
      const { apiKey, model, baseUrl, timeoutMs = DEFAULT_TIMEOUT_MS } = getSettings();
      const abortSignal = AbortSignal.timeout(timeoutMs);
      try {
        const client = new GoogleGenAI({ apiKey, httpOptions: { baseUrl } });
        const response = await client.models.generateContent({
          model,
          contents: JSON.stringify(prompt),
          config: {
            systemInstruction: SYSTEM_INSTRUCTION,
            maxOutputTokens: MAX_OUTPUT_TOKENS,
            // Each continuation would be a further billed request.
            automaticContinuation: false,
            abortSignal,
          },
        });
        const finishReason = response.candidates?.[0]?.finishReason;
        if (finishReason !== FinishReason.STOP) {
          return reportFailure(finishReason ?? response.promptFeedback?.blockReason ?? 'empty');
        }
        const text = response.text?.trim();
        return text ? { data: text } : reportFailure('empty');
      } catch (error) {
        if (abortSignal.aborted) return reportFailure('timeout');
        return reportFailure(error instanceof ApiError ? error.status : 'network');
      }
    },
  };
}
