import type { ReactNode } from 'react';

import { AppText } from '@/components/display/AppText';
import { SubmitButton } from '@/components/feedback/SubmitButton';
import { Sheet } from '@/components/layout/Sheet';
import { Surface } from '@/components/layout/Surface';
import { formatDoctorSummary } from '@/domain/insights/doctorSummary';
import type { Night } from '@/domain/nights/night';
import { useAction } from '@/hooks/useAction';
import { useFormatter, useToday } from '@/hooks/useEnvironment';
import { shareDoctorSummary } from '@/stores/insights/sharing';

interface DoctorSummarySheetProps {
  nights: Night[];
  onClose: () => void;
}

/** Shows the exact text before it is shared. */
export function DoctorSummarySheet({ nights, onClose }: DoctorSummarySheetProps): ReactNode {
  const summary = formatDoctorSummary(nights, useToday(), useFormatter());
  const sharing = useAction(shareDoctorSummary);
  const footer = (
    <SubmitButton
      label="Share summary"
      action={sharing}
      error={sharing.hasFailed ? 'The summary couldn’t be shared.' : undefined}
      onPress={() => sharing.run(summary)}
    />
  );
  return (
    <Sheet title="For your doctor" footer={footer} onClose={onClose}>
      <Surface>
        <AppText variant="detail" selectable>
          {summary}
        </AppText>
      </Surface>
    </Sheet>
  );
}
