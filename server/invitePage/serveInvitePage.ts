import type { HttpsFunction, Request } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';

import { battleIdSchema } from '@shared/battles/battle';

import { getBattleInvite } from '../battles/getBattleInvite';
import type { RequestContext } from '../context';
import { FONTS } from './fonts';
import { renderClosedPage, renderErrorPage, renderInvitePage } from './pages';

type Response = Parameters<HttpsFunction>[1];

/** The URL is the invite's only secret, so it is neither cached, indexed nor sent as a referrer. */
const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; img-src data:; frame-ancestors 'none'",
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

  const font = FONTS.find(({ weight }) => weight === request.query.font);
  if (font) {
    response.set('Cache-Control', 'public, max-age=31536000').type('font/ttf');
    response.send(Buffer.from(font.base64, 'base64'));
    return;
  }

  response.set(PAGE_HEADERS);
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
