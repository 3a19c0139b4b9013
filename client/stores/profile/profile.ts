import { profileSchema, type Profile, type ProfileDetails } from '@/domain/profile/profile';

import type { AppContext } from '../appContext';
import type { StoredDocument, Transaction } from '../persistence/storedDocument';

/** Null until onboarding is complete. */
export const profileDocument: StoredDocument<Profile | null> = {
  key: 'profile',
  label: 'profile',
  schema: profileSchema.nullable(),
  defaultValue: null,
};

export function requireProfile(profile: Profile | null): Profile {
  if (!profile) throw new Error('The profile is null because onboarding is not complete.');
  return profile;
}

export function createProfile(context: AppContext, details: ProfileDetails): Promise<void> {
  return context.database.runTransaction(({ update }) =>
    update(profileDocument, () => ({ id: context.services.createId(), ...details })),
  );
}

export function applyProfileChanges(
  transaction: Transaction,
  changes: Partial<ProfileDetails>,
): Promise<void> {
  return transaction.update(profileDocument, (profile) => ({
    ...requireProfile(profile),
    ...changes,
  }));
}

export function updateProfile(
  { database }: AppContext,
  changes: Partial<ProfileDetails>,
): Promise<void> {
  return database.runTransaction((transaction) => applyProfileChanges(transaction, changes));
}
