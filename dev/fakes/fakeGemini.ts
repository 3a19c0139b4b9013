import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { z } from 'zod';

import { coachPromptSchema } from '@shared/coach/prompt';

import { createSampleCoachText } from './sampleCoachText';

const LOOPBACK_HOST = '127.0.0.1';
const GENERATE_PATH = /^\/v1(beta)?\/models\/[\w.-]+:generateContent$/;

type HttpResponse = [status: number, body: unknown];

function createCandidate(text: string, finishReason: string): HttpResponse {
  return [200, { candidates: [{ content: { role: 'model', parts: [{ text }] }, finishReason }] }];
}

function createError(code: number, status: string): HttpResponse {
  return [code, { error: { code, status, message: `The fake Gemini answered ${status}.` } }];
}

/** The shapes follow the types of `@google/genai`. Null sends no response. */
const RESPONSES = {
  reply: (text) => createCandidate(text, 'STOP'),
  blockedPrompt: () => [200, { promptFeedback: { blockReason: 'SAFETY' } }],
  blockedReply: () => [200, { candidates: [{ finishReason: 'SAFETY' }] }],
  empty: () => createCandidate(' ', 'STOP'),
  truncated: (text) => createCandidate(text.slice(0, 20), 'MAX_TOKENS'),
  rateLimited: () => createError(429, 'RESOURCE_EXHAUSTED'),
  serverError: () => createError(503, 'UNAVAILABLE'),
  noResponse: () => null,
} satisfies Record<string, (text: string) => HttpResponse | null>;

export type GeminiBehavior = keyof typeof RESPONSES;

const behaviorSchema = z.custom<GeminiBehavior>((value) => String(value) in RESPONSES);
const recordedRequestsSchema = z.array(
  z.object({ path: z.string(), headers: z.record(z.string(), z.unknown()), body: z.string() }),
);
const generateRequestSchema = z.object({
  contents: z.tuple([z.object({ parts: z.tuple([z.object({ text: z.string() })]) })]),
});

type RecordedRequest = z.infer<typeof recordedRequestsSchema>[number];

export function getFakeGeminiUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Serves `generateContent` and the two control routes below. `port` 0 selects a free one. */
export async function startFakeGemini(port: number): Promise<{ url: string; close: () => void }> {
  let behavior: GeminiBehavior = 'reply';
  let requests: RecordedRequest[] = [];

  async function respond(request: IncomingMessage): Promise<HttpResponse | null> {
    const { url: path = '', headers } = request;
    const body = await readText(request);
    if (path === '/control/requests') return [200, requests];
    if (path === '/control/behavior') {
      behavior = behaviorSchema.parse(body);
      requests = [];
      return [200, null];
    }
    if (!GENERATE_PATH.test(path)) return createError(404, 'NOT_FOUND');
    if (!headers['x-goog-api-key']) return createError(403, 'PERMISSION_DENIED');
    requests.push({ path, headers, body });
    const { text } = generateRequestSchema.parse(JSON.parse(body)).contents[0].parts[0];
    return RESPONSES[behavior](createSampleCoachText(coachPromptSchema.parse(JSON.parse(text))));
  }

  const server = createServer(async (request, response) => {
    const result = await respond(request).catch(() => createError(400, 'INVALID_ARGUMENT'));
    if (!result) return;
    const [status, body] = result;
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  }).listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    url: getFakeGeminiUrl((server.address() as AddressInfo).port),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

/** Also discards the recorded requests. */
export async function setGeminiBehavior(url: string, behavior: GeminiBehavior): Promise<void> {
  await fetch(`${url}/control/behavior`, { method: 'PUT', body: behavior });
}

export async function listGeminiRequests(url: string): Promise<RecordedRequest[]> {
  return recordedRequestsSchema.parse(await (await fetch(`${url}/control/requests`)).json());
}
