import type { HttpsFunction, Request } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';

import { battleIdSchema } from '@shared/battles/battle';

import { getBattleInvite } from '../battles/getBattleInvite';
import type { RequestContext } from '../context';
import { renderClosedPage, renderErrorPage, renderInvitePage } from './pages';

type Response = Parameters<HttpsFunction>[1];

/** The URL is the invite's only secret, so it is neither cached, indexed nor sent as a referrer. */
const HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

export async function serveInvitePage(
  context: RequestContext,
  request: Request,
  response: Response,
): Promise<void> {
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    response.set('Allow', 'GET, HEAD').sendStatus(405);
    return;
  }
  response.set(HEADERS);
  try {
    const battleId = battleIdSchema.safeParse(request.query.battle).data;
    const invite = battleId && (await getBattleInvite(context, { battleId }));
    if (invite && 'data' in invite) response.send(renderInvitePage(battleId, invite.data));
    else response.status(404).send(renderClosedPage());
  } catch (error) {
    logError('Failed to load the battle invite.', error);
    response.status(503).send(renderErrorPage());
  }
}
