import { z } from 'zod';

import { ARCHETYPE_CODES, type ArchetypeCode } from '@/domain/insights/archetype';

import type { AppContext } from '../appContext';
import type { StoredDocument } from '../persistence/storedDocument';

/** The archetype whose reveal the user saw last; null before the first reveal. */
export const revealedArchetypeDocument: StoredDocument<ArchetypeCode | null> = {
  key: 'revealedArchetype',
  label: 'archetype reveal',
  schema: z.enum(ARCHETYPE_CODES).nullable(),
  defaultValue: null,
};

export function markArchetypeRevealed(
  { database }: AppContext,
  code: ArchetypeCode,
): Promise<void> {
  return database.runTransaction(({ update }) => update(revealedArchetypeDocument, () => code));
}
