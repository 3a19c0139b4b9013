import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type HostInstance } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { playHaptic } from '@/components/controls/haptics';
import { Banner } from '@/components/feedback/Banner';
import { Entrance } from '@/components/layout/Entrance';
import type { Archetype } from '@/domain/insights/archetype';
import { useAction } from '@/hooks/useAction';
import { usePlan } from '@/hooks/usePlan';
import { markArchetypeRevealed } from '@/stores/insights/revealedArchetype';
import { shareArchetypeCard } from '@/stores/insights/sharing';
import { PLAN_LIMITS } from '@shared/plans';

import { ArchetypeCard } from './ArchetypeCard';
import { ArchetypeLayout } from './ArchetypeLayout';
import { useReveal } from './reveal';
import { TraitsSheet } from './TraitsSheet';

interface ArchetypeRevealProps {
  archetype: Archetype;
  wasRevealed: boolean;
}

export function ArchetypeReveal({ archetype, wasRevealed }: ArchetypeRevealProps): ReactNode {
  const navigation = useNavigation();
  const { hasArchetypeDetails } = PLAN_LIMITS[usePlan()];
  const cardRef = useRef<HostInstance>(null);
  const [areTraitsOpen, setAreTraitsOpen] = useState(false);
  const sharing = useAction(shareArchetypeCard);
  const marking = useAction(markArchetypeRevealed, {
    failureNotice: 'Your reveal couldn’t be saved.',
  });
  const { progress, isFinished } = useReveal(wasRevealed, () => {
    playHaptic('success');
    marking.run(archetype.code);
  });

  const footer = (
    <>
      {sharing.hasFailed && (
        <Banner tone="error" message="The card couldn’t be shared. Try again." />
      )}
      {/* A capture during the reveal would show a half-drawn card. */}
      <ActionButton
        icon="share"
        label="Share card"
        isDisabled={!isFinished}
        isBusy={sharing.isPending}
        onPress={() => sharing.run(cardRef)}
      />
      <ActionButton
        variant="plain"
        icon={hasArchetypeDetails ? undefined : 'lock'}
        label={hasArchetypeDetails ? 'Traits and advice' : 'Unlock traits and advice'}
        onPress={() =>
          hasArchetypeDetails ? setAreTraitsOpen(true) : navigation.navigate('Paywall')
        }
      />
    </>
  );

  return (
    <ArchetypeLayout footer={footer}>
      <Entrance style={styles.centered}>
        <ArchetypeCard
          ref={cardRef}
          archetype={archetype}
          hasDetails={hasArchetypeDetails}
          progress={progress}
        />
      </Entrance>
      {hasArchetypeDetails && areTraitsOpen && (
        <TraitsSheet archetype={archetype} onClose={() => setAreTraitsOpen(false)} />
      )}
    </ArchetypeLayout>
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });
