import type { CallableRequest, CallableResult } from '@shared/callables';

import { refundReply, reserveReply } from './reservations';
import type { CallerContext } from '../context';

/** Only `prompt` reaches the model. Neither it nor the reply is stored or logged. */
export async function coachReply(
  context: CallerContext,
  { installationId, prompt }: CallableRequest<'coachReply'>,
): Promise<CallableResult<'coachReply'>> {
  const grant = await reserveReply(context, installationId);
  if (grant.status === 'allowanceSpent') {
    return { data: { text: null, renewalTimes: grant.renewalTimes } };
  }
  if (grant.status !== 'reserved') return { error: grant.status };

  const result = await context.coach.model.generateText(prompt);
  if ('data' in result) return { data: { text: result.data, renewalTimes: grant.renewalTimes } };
  await refundReply(context, installationId, grant);
  return result;
}
