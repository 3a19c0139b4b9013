import type { CoachServices } from '../../server/coach/coachModel';
import { createGeminiModel } from '../../server/coach/geminiModel';
import { EMULATOR_SUITES } from '../emulators/settings';
import { getFakeGeminiUrl } from '../fakes/fakeGemini';

export const DEV_DAILY_CAP = 1000;

const { dev, test } = EMULATOR_SUITES;
const { geminiPort } = process.env.GCLOUD_PROJECT === test.projectId ? test : dev;

/** The real Gemini client, pointed at the fake. A secret would be looked up in Secret Manager. */
export const devCoach: CoachServices = {
  model: createGeminiModel(() => ({
    apiKey: 'fake-key',
    model: 'fake-model',
    baseUrl: getFakeGeminiUrl(geminiPort),
  })),
  getDailyCap: () => DEV_DAILY_CAP,
  secrets: [],
};
