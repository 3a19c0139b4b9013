import { warn } from 'firebase-functions/logger';
import { runInThisContext } from 'node:vm';

import { listGeminiRequests, setGeminiBehavior, startFakeGemini } from '@dev/fakes/fakeGemini';

import { createGeminiModel } from './geminiModel';
import { SYSTEM_INSTRUCTION } from './systemInstruction';

jest.mock('firebase-functions/logger', () => ({ warn: jest.fn() }));

const PROMPT = {
  task: 'answer',
  question: { topics: ['score'], intent: 'why', period: 'none' },
  nights: [],
};

let gemini;

beforeAll(async () => {
  // The SDK reads Node's dispatcher from the global object, which Jest replaces with its own.
  const dispatcherKey = Symbol.for('undici.globalDispatcher.1');
  globalThis[dispatcherKey] = runInThisContext('new Headers(), globalThis')[dispatcherKey];
  gemini = await startFakeGemini(0);
});
afterAll(() => gemini.close());

async function generateText(behavior, timeoutMs) {
  await setGeminiBehavior(gemini.url, behavior);
  const settings = { apiKey: 'key', model: 'test-model', baseUrl: gemini.url, timeoutMs };
  return createGeminiModel(() => settings).generateText(PROMPT);
}

test('returns the text of a complete reply', async () => {
  expect(await generateText('reply')).toEqual({ data: expect.stringContaining('Sample reply') });
});

test('sends the prompt with the safety rules and an output limit', async () => {
  await generateText('reply');
  const [{ body }] = await listGeminiRequests(gemini.url);
  expect(JSON.parse(body)).toMatchObject({
    contents: [{ parts: [{ text: JSON.stringify(PROMPT) }] }],
    systemInstruction: { parts: [{ text: SYSTEM_INSTRUCTION }] },
    generationConfig: { maxOutputTokens: 2048 },
  });
});

test.each(['blockedPrompt', 'blockedReply', 'empty', 'truncated', 'rateLimited', 'serverError'])(
  'the response %s is a failure after one attempt',
  async (behavior) => {
    expect(await generateText(behavior)).toEqual({ error: 'modelFailure' });
    expect(await listGeminiRequests(gemini.url)).toHaveLength(1);
  },
);

test('a missing response is a timeout', async () => {
  expect(await generateText('noResponse', 200)).toEqual({ error: 'modelTimeout' });
});

test('a failure is logged with its status only', async () => {
  await generateText('rateLimited');
  expect(warn).toHaveBeenLastCalledWith('Gemini gave no usable reply.', { cause: 429 });
});
