import { z } from 'zod';

import { coachModeSchema, isAdult, type CoachMode } from '@/domain/coach/coachMode';
import type { Profile } from '@/domain/profile/profile';
import { toCalendarDate } from '@/domain/time/calendarDate';
import { timestampSchema, toTimestamp } from '@/domain/time/timestamp';

import type { AppContext } from '../appContext';
import type { StoredDocument } from '../persistence/storedDocument';

const coachSettingsSchema = z.object({
  /** The user's choice. `selectCoachMode` gives the mode in effect. */
  mode: coachModeSchema,
  /** Null until the user has agreed to cloud mode on this phone. */
  consent: z.object({ grantedAt: timestampSchema, installationId: z.uuid() }).nullable(),
  /** From the server's latest answer: when each spent free reply is available again. */
  renewalTimes: z.array(z.iso.datetime()),
});

export type CoachSettings = z.infer<typeof coachSettingsSchema>;

/** The `device/` prefix keeps it out of backups. */
export const coachSettingsDocument: StoredDocument<CoachSettings> = {
  key: 'device/coach',
  label: 'coach settings',
  schema: coachSettingsSchema,
  defaultValue: { mode: 'device', consent: null, renewalTimes: [] },
};

/** The only place that decides whether the coach may use the network. */
export function selectCoachMode(
  { mode, consent }: CoachSettings,
  profile: Profile,
  now: Date,
): CoachMode {
  return consent && isAdult(profile, toCalendarDate(now)) ? mode : 'device';
}

export function setCoachMode({ database }: AppContext, mode: CoachMode): Promise<void> {
  return database.runTransaction(({ update }) =>
    update(coachSettingsDocument, (settings) => ({ ...settings, mode })),
  );
}

/** Records the user's consent, and turns cloud mode on. */
export function grantCloudConsent({ database, services }: AppContext): Promise<void> {
  return database.runTransaction(({ update }) =>
    update(coachSettingsDocument, (settings): CoachSettings => {
      const grantedAt = toTimestamp(services.clock.getCurrentTime());
      const consent = settings.consent ?? { grantedAt, installationId: services.createId() };
      return { ...settings, mode: 'cloud', consent };
    }),
  );
}
