import { reminderKindSchema } from '@/domain/routine/reminders';
import type { CallResult } from '@/services/backend/backend';

import { accountDocument } from './accountDocuments';
import type { AppContext } from '../appContext';
import { clearWatchSummary } from '../watch/watchActions';

/** The first step of Delete my data. Without a user, anonymous or not, it needs no network. */
export async function deleteServerData({
  services: { backend },
  database,
}: AppContext): Promise<CallResult<'deleteAccount'>> {
  const account = await database.runTransaction(({ read }) => read(accountDocument));
  const identity = await backend.getIdentity();
  if (account && account.uid !== identity?.uid) return { error: 'signInRequired' };
  if (!identity) return { data: null };

  // Not `callServer`: its sign-out would make a retry skip the server and report success.
  const result = await backend.callFunction('deleteAccount', {});
  // An earlier attempt succeeded, and its response was lost.
  return 'error' in result && result.error === 'accountDeleted' ? { data: null } : result;
}

/** The second step, which returns the app to onboarding. Each part can be repeated. */
export async function erasePhone(context: AppContext): Promise<void> {
  const { services, database, restartApp } = context;
  await services.backend.signOut();
  for (const kind of reminderKindSchema.options) await services.notifier.cancel(kind);
  await services.shareSheet.removeTemporaryFiles();
  await services.filePicker.removeTemporaryFiles();
  await database.eraseAll();
  // After the database, so that the watch sync cannot publish the summary again.
  await clearWatchSummary(context);
  restartApp();
}
