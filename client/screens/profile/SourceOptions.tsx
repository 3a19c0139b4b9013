import { useState, type ReactNode } from 'react';

import { OptionCard } from '@/components/controls/OptionCard';
import { Banner } from '@/components/feedback/Banner';
import { Column } from '@/components/layout/Stack';
import type { Profile } from '@/domain/profile/profile';
import { useAction } from '@/hooks/useAction';
import type { HealthAccess } from '@/services/health/healthSource';
import { requestHealthAccess } from '@/stores/health/requestHealthAccess';

interface SourceOptionsProps {
  source: Profile['source'];
  onChange: (source: Profile['source']) => void;
}

const ACCESS_PROBLEMS = {
  denied: {
    title: 'Health access is off',
    message: 'You’ll log nights by hand, and everything else works the same.',
  },
  unavailable: {
    title: 'No health data on this phone',
    message: 'You’ll log nights by hand, and everything else works the same.',
  },
};

/** Choosing a wearable asks for health access, and falls back to manual entry without it. */
export function SourceOptions({ source, onChange }: SourceOptionsProps): ReactNode {
  const [access, setAccess] = useState<HealthAccess | null>(null);
  const request = useAction(requestHealthAccess, {
    failureNotice: 'Your health app didn’t answer.',
    onSuccess: (result) => {
      setAccess(result);
      onChange(result === 'granted' ? 'wearable' : 'manual');
    },
  });
  return (
    <Column role="radiogroup" aria-label="Data source">
      <OptionCard
        icon="edit-3"
        title="By hand"
        description="Four quick steps each morning."
        isSelected={source === 'manual'}
        onSelect={() => onChange('manual')}
      />
      <OptionCard
        icon="watch"
        title="From a wearable"
        description="Reads sleep, heart rate and blood oxygen from your phone’s health app."
        isSelected={source === 'wearable'}
        onSelect={request.run}
      />
      {access && access !== 'granted' && <Banner tone="warning" {...ACCESS_PROBLEMS[access]} />}
    </Column>
  );
}
