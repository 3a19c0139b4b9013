import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useAction } from '@/hooks/useAction';
import { useDocument } from '@/hooks/useDocuments';
import { useFormatter } from '@/hooks/useEnvironment';
import { acknowledgeQuarantine } from '@/stores/persistence/acknowledgeQuarantine';
import { quarantineReportsDocument } from '@/stores/persistence/quarantine';

/** Reports stored values that could not be read. */
export function QuarantineBanner(): ReactNode {
  const reports = useDocument(quarantineReportsDocument);
  const { formatMonth } = useFormatter();
  const acknowledgement = useAction(acknowledgeQuarantine, { failureNotice: 'That didn’t save.' });
  if (reports.length === 0) return null;

  const descriptions = reports.map(({ label, month }) =>
    month ? `your ${label} for ${formatMonth(month)}` : `your ${label}`,
  );
  return (
    <Banner
      tone="warning"
      title="Some saved data is damaged"
      message={`Duskwell couldn’t read all of ${descriptions.join(' and ')}. The damaged copy is set aside, not deleted. Everything else is intact.`}
      action={{ label: 'Got it', onPress: acknowledgement.run }}
    />
  );
}
