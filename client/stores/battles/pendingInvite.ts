import { buildInviteAppLink, parseInviteLink } from '@shared/battles/inviteLink';

import { pendingInviteDocument } from './battleDocuments';
import type { AppContext } from '../appContext';

/** Stores the invite of `url` until the user has seen it. Resolves to false for any other link. */
export async function receiveLink({ database }: AppContext, url: string): Promise<boolean> {
  const battleId = parseInviteLink(url);
  if (battleId === null && !url.startsWith(buildInviteAppLink(''))) return false;
  await database.runTransaction(({ update }) =>
    update(pendingInviteDocument, () => ({ battleId })),
  );
  return true;
}

/** Leaves a newer invite in place. */
export function dismissInvite({ database }: AppContext, battleId: string | null): Promise<void> {
  return database.runTransaction(({ update }) =>
    update(pendingInviteDocument, (invite) => (invite?.battleId === battleId ? null : invite)),
  );
}

export function readClipboardText({ services }: AppContext): Promise<string> {
  return services.clipboard.readText();
}
