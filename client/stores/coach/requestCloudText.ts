import type { FallbackReason } from '@/domain/coach/coachMode';
import type { CallError } from '@/services/backend/backend';
import type { CoachPrompt } from '@shared/coach/prompt';

import { coachSettingsDocument, selectCoachMode } from './coachSettings';
import { callWithIdentity } from '../account/identity';
import type { AppContext } from '../appContext';
import { profileDocument, requireProfile } from '../profile/profile';

const FALLBACK_REASONS: Partial<Record<CallError<'coachReply'>, FallbackReason>> = {
  offline: 'offline',
  timeout: 'timeout',
  modelTimeout: 'timeout',
  unavailable: 'unavailable',
  dailyCapReached: 'dailyCapReached',
  burstLimitReached: 'burstLimitReached',
};

export type CloudOutcome = { text: string } | { fallbackReason: FallbackReason };

/**
 * The coach's only use of the network. Resolves to null, without calling `createPrompt`, unless
 * cloud mode is in effect, and also when `createPrompt` gives null.
 */
export async function requestCloudText(
  context: AppContext,
  createPrompt: () => Promise<CoachPrompt | null>,
): Promise<CloudOutcome | null> {
  const { database, services } = context;
  const installationId = await database.runTransaction(async ({ read }) => {
    const settings = await read(coachSettingsDocument);
    const profile = requireProfile(await read(profileDocument));
    const mode = selectCoachMode(settings, profile, services.clock.getCurrentTime());
    return mode === 'cloud' ? settings.consent?.installationId : undefined;
  });
  if (!installationId) return null;
  const prompt = await createPrompt();
  if (!prompt) return null;

  const result = await callWithIdentity(context, 'coachReply', { installationId, prompt });
  if ('error' in result) return { fallbackReason: FALLBACK_REASONS[result.error] ?? 'failure' };
  const { text, renewalTimes } = result.data;
  await database.runTransaction(({ update }) =>
    update(coachSettingsDocument, (settings) => ({ ...settings, renewalTimes })),
  );
  return text === null ? { fallbackReason: 'allowanceSpent' } : { text };
}
