import { httpsCallable } from 'firebase/functions';
import { randomUUID } from 'node:crypto';

import type { CallableName, CallableRequest } from '@shared/callables';

import { callFunction, createClient, createReceipt, createUser } from './support/clients';

const battleId = '0'.repeat(32);
const VALID_REQUESTS: { [Name in CallableName]: CallableRequest<Name> } = {
  acceptBattle: { battleId, timeZone: 'UTC' },
  coachReply: {
    installationId: randomUUID(),
    prompt: {
      task: 'answer',
      question: { topics: ['score'], intent: 'why', period: 'none' },
      nights: [],
    },
  },
  createBattle: { requestId: randomUUID(), nights: 3, timeZone: 'UTC' },
  declineBattle: { battleId },
  deleteAccount: {},
  forfeitBattle: { battleId },
  getBattleInvite: { battleId },
  submitScore: { battleId, date: '2027-06-02', score: 80 },
  syncEntitlement: { receipt: createReceipt() },
};
const NAMES = Object.keys(VALID_REQUESTS) as CallableName[];

test.each(NAMES.filter((name) => name !== 'getBattleInvite'))(
  '%s refuses a signed-out caller',
  async (name) => {
    const result = await callFunction(createClient(), name, VALID_REQUESTS[name]);
    expect(result).toEqual({ error: 'signInRequired' });
  },
);

test.each(NAMES)("%s refuses a deleted user's unexpired token", async (name) => {
  const user = await createUser();
  await callFunction(user, 'deleteAccount', {});
  expect(await callFunction(user, name, VALID_REQUESTS[name])).toEqual({ error: 'accountDeleted' });
});

test.each([
  ['createBattle', 'nights', 2],
  ['createBattle', 'requestId', 'a/b'],
  ['createBattle', 'premium', true],
  ['acceptBattle', 'battleId', 'a/b'],
  ['submitScore', 'score', 101],
  ['submitScore', 'score', -1],
  ['submitScore', 'score', 80.5],
  ['submitScore', 'date', '2027-02-30'],
  ['deleteAccount', 'uid', 'another-user'],
] as const)('%s refuses %s = %p and names the field', async (name, field, value) => {
  const callable = httpsCallable((await createUser()).functions, name);
  await expect(callable({ ...VALID_REQUESTS[name], [field]: value })).rejects.toMatchObject({
    code: 'functions/invalid-argument',
    message: expect.stringContaining(field),
    details: { reason: 'invalidRequest' },
  });
});
