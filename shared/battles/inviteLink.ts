import { battleIdSchema } from './battle';

export const APP_SCHEME = 'duskwell';

const INVITE_LINK_PATTERN = /(?:\/serveInvitePage\/?\?(?:\S*&)?battle=|\/invite\/)(\w+)/;

/**
 * The HTTPS link that a challenger shares. `functionsUrl` has no trailing slash:
 * `https://us-central1-PROJECT.cloudfunctions.net`.
 */
export function buildInvitePageLink(functionsUrl: string, battleId: string): string {
  return `${functionsUrl}/serveInvitePage?battle=${battleId}`;
}

/** The link with which the invite page opens the app. */
export function buildInviteAppLink(battleId: string): string {
  return `${APP_SCHEME}://invite/${battleId}`;
}

/** The battle ID of either kind of link anywhere in `text`, or null when there is none. */
export function parseInviteLink(text: string): string | null {
  return battleIdSchema.safeParse(INVITE_LINK_PATTERN.exec(text)?.[1]).data ?? null;
}
