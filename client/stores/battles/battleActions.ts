import { createInviteMessage } from '@/domain/battles/battleText';
import type { CallResult } from '@/services/backend/backend';
import type { Battle } from '@shared/battles/battle';
import { buildInvitePageLink } from '@shared/battles/inviteLink';
import { endBattle } from '@shared/battles/outcome';
import type { CallableRequest, Result } from '@shared/callables';

import { putBattle } from './storeBattles';
import { accountDocument, sentReceiptDocument } from '../account/accountDocuments';
import { callServer, callWithIdentity, sendReceipt } from '../account/identity';
import type { AppContext } from '../appContext';

/** Ignores a response that arrives after another user has signed in. */
function storeBattle({ database, services }: AppContext, battle: Battle): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const uid = (await transaction.read(accountDocument))?.uid;
    if (!uid || !battle.participantUids.includes(uid)) return;
    await putBattle(transaction, uid, battle, services.clock.getCurrentTime());
  });
}

async function storeResponse<Reason>(
  context: AppContext,
  result: Result<Battle, Reason>,
): Promise<Result<Battle, Reason>> {
  if ('data' in result) await storeBattle(context, result.data);
  return result;
}

/** Sends the receipt again, because another phone of the subscriber can have claimed it since. */
async function claimSubscription(context: AppContext): Promise<void> {
  const account = await context.database.runTransaction(async ({ read, update }) => {
    await update(sentReceiptDocument, () => null);
    return read(accountDocument);
  });
  if (account) await sendReceipt(context, account.uid);
}

/** A retry must repeat `requestId`, so that it cannot create a second battle. */
export async function createBattle(
  context: AppContext,
  request: Pick<CallableRequest<'createBattle'>, 'requestId' | 'nights'>,
): Promise<CallResult<'createBattle'>> {
  await claimSubscription(context);
  const timeZone = context.services.getTimeZone();
  return storeResponse(
    context,
    await callServer(context, 'createBattle', { ...request, timeZone }),
  );
}

export function loadInvite(
  context: AppContext,
  battleId: string,
): Promise<CallResult<'getBattleInvite'>> {
  return callServer(context, 'getBattleInvite', { battleId });
}

export async function acceptBattle(
  context: AppContext,
  battleId: string,
): Promise<CallResult<'acceptBattle'>> {
  await claimSubscription(context);
  const timeZone = context.services.getTimeZone();
  return storeResponse(context, await callServer(context, 'acceptBattle', { battleId, timeZone }));
}

/** Needs no account. */
export function declineBattle(
  context: AppContext,
  battleId: string,
): Promise<CallResult<'declineBattle'>> {
  return callWithIdentity(context, 'declineBattle', { battleId });
}

/** Withdraws the user's own pending battle. */
export async function withdrawBattle(
  context: AppContext,
  battle: Battle,
): Promise<CallResult<'declineBattle'>> {
  const result = await callServer(context, 'declineBattle', { battleId: battle.id });
  if ('data' in result) {
    const ending = { state: 'declined', endedByUid: battle.creatorUid } as const;
    await storeBattle(context, endBattle(battle, ending, context.services.clock.getCurrentTime()));
  }
  return result;
}

export async function forfeitBattle(
  context: AppContext,
  battle: Battle,
): Promise<CallResult<'forfeitBattle'>> {
  return storeResponse(
    context,
    await callServer(context, 'forfeitBattle', { battleId: battle.id }),
  );
}

function createInviteUrl({ services }: AppContext, battle: Battle): string {
  return buildInvitePageLink(services.backend.functionsUrl ?? '', battle.id);
}

export function shareInvite(context: AppContext, battle: Battle): Promise<void> {
  const message = createInviteMessage(battle.nights, createInviteUrl(context, battle));
  return context.services.shareSheet.shareText(message);
}

export function copyInviteLink(context: AppContext, battle: Battle): Promise<void> {
  return context.services.clipboard.writeText(createInviteUrl(context, battle));
}
