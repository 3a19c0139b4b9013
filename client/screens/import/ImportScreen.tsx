import { useState, type ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { DuskCard } from '@/components/feedback/DuskCard';
import { Entrance } from '@/components/layout/Entrance';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { PremiumPrompt } from '@/components/premium/PremiumPrompt';
import { formatCount } from '@/domain/format/count';
import { usePlan } from '@/hooks/usePlan';
import type { ScreenProps } from '@/navigation/routes';
import type { ImportPreview } from '@/stores/imports/importActions';
import { PLAN_LIMITS } from '@shared/plans';

import { ImportReview } from './ImportReview';
import { ImportStart } from './ImportStart';

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactNode {
  const plan = usePlan();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [importedCount, setImportedCount] = useState<number | null>(null);

  if (!preview) return <ImportStart origin={route.params.origin} onPreview={setPreview} />;
  if (importedCount === null) {
    return (
      <ImportReview
        preview={preview}
        onImported={setImportedCount}
        onCancel={() => setPreview(null)}
      />
    );
  }

  const footer = (
    <>
      <ActionButton label="See your history" onPress={() => navigation.popTo('History')} />
      <ActionButton label="Done" variant="plain" onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Screen header={<NavigationBar title="Import" />} footer={footer}>
      <Entrance>
        <DuskCard
          title={`${formatCount(importedCount, 'night')} imported`}
          message="Every night is scored the same way, and counts toward your insights."
        />
        {plan === 'free' && (
          <PremiumPrompt
            title="All your nights are kept"
            message={`The free plan lists the last ${PLAN_LIMITS.free.historyDayCount} days. Premium opens your full history.`}
          />
        )}
      </Entrance>
    </Screen>
  );
}
