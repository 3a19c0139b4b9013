import type { Profile } from '@/domain/profile/profile';
import { profileDocument, requireProfile } from '@/stores/profile/profile';

import { useDocument } from './useDocuments';

/** For screens that are reachable only after onboarding. */
export function useProfile(): Profile {
  return requireProfile(useDocument(profileDocument));
}
