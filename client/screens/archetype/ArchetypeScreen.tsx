import type { ReactNode } from 'react';

import { LoadPlaceholder } from '@/components/feedback/LoadPlaceholder';
import { useArchetype } from '@/hooks/useInsights';

import { ArchetypeLayout } from './ArchetypeLayout';
import { ArchetypeProgress } from './ArchetypeProgress';
import { ArchetypeReveal } from './ArchetypeReveal';

export function ArchetypeScreen(): ReactNode {
  const load = useArchetype();
  if (load.status !== 'ready') {
    return (
      <ArchetypeLayout>
        <LoadPlaceholder load={load} />
      </ArchetypeLayout>
    );
  }

  const { result, revealedCode } = load.value;
  if (result.status === 'needsNights') return <ArchetypeProgress nightCount={result.nightCount} />;
  const { archetype } = result;
  return (
    <ArchetypeReveal
      key={archetype.code}
      archetype={archetype}
      wasRevealed={revealedCode === archetype.code}
    />
  );
}
