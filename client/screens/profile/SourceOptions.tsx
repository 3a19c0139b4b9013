import { useState, type ReactNode } from 'react';

import { OptionCard } from '@/components/controls/OptionCard';
import { Banner } from '@/components/feedback/Banner';
import { ACCESS_PROBLEMS } from '@/components/health/healthText';
import { Column } from '@/components/layout/Stack';
import type { Profile } from '@/domain/profile/profile';
import { useAction } from '@/hooks/useAction';
import { useHealthStore } from '@/hooks/useHealthSync';
import type { HealthAccess } from '@/services/health/healthSource';
import { requestHealthAccess } from '@/stores/health/healthActions';

interface SourceOptionsProps {
  source: Profile['source'];
  onChange: (source: Profile['source']) => void;
}

/** Choosing a wearable asks for health access, and falls back to manual entry without it. */
export function SourceOptions({ source, onChange }: SourceOptionsProps): ReactNode {
  const { storeName, openSettings } = useHealthStore();
  const [access, setAccess] = useState<HealthAccess | null>(null);
  const request = useAction(requestHealthAccess, {
    failureNotice: `${storeName} didn’t answer.`,
    onSuccess: (result) => {
      setAccess(result);
      onChange(result === 'granted' ? 'wearable' : 'manual');
    },
  });
  // After two refusals Android shows no prompt, so its settings are the only way to allow access.
  const settingsAction = { label: `Open ${storeName}`, onPress: openSettings };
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
        description={`Reads sleep, heart rate and blood oxygen from ${storeName}.`}
        isSelected={source === 'wearable'}
        onSelect={request.run}
      />
      {access && access !== 'granted' && (
        <Banner
          tone="warning"
          {...ACCESS_PROBLEMS[access]}
          action={access === 'denied' ? settingsAction : undefined}
        />
      )}
    </Column>
  );
}
