import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

import type { CoachServices } from './coachModel';
import { createGeminiModel } from './geminiModel';

const apiKey = defineSecret('GEMINI_API_KEY');
const model = defineString('GEMINI_MODEL', {
  description: 'The ID of the Gemini model that writes coach replies.',
  default: 'gemini-flash-latest',
});
const dailyCap = defineInt('COACH_DAILY_CAP', {
  description: 'The most free cloud replies for the whole project per UTC day.',
  default: 2000,
});

export const productionCoach: CoachServices = {
  model: createGeminiModel(() => ({ apiKey: apiKey.value(), model: model.value() })),
  getDailyCap: () => dailyCap.value(),
  secrets: [apiKey],
};
