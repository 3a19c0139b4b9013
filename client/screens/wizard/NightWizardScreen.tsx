import { useState, type ReactNode } from 'react';

import { LoadPlaceholder } from '@/components/feedback/LoadPlaceholder';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { getBaselineRange } from '@/domain/nights/baseline';
import type { Night } from '@/domain/nights/night';
import { createDefaultInput, createEditInput } from '@/domain/nights/wizardDefaults';
import type { CalendarDate } from '@/domain/time/calendarDate';
import { useRange } from '@/hooks/useDocuments';
import { useToday } from '@/hooks/useEnvironment';
import { useProfile } from '@/hooks/useProfile';
import type { ScreenProps } from '@/navigation/routes';
import { nightCollection } from '@/stores/nights/nightDocuments';

import { NightWizard } from './NightWizard';

export function NightWizardScreen({ route }: ScreenProps<'NightWizard'>): ReactNode {
  // The date is fixed on opening, so that 04:00 passing does not reset the answers.
  const [openingDay] = useState(useToday());
  const date = route.params?.date ?? openingDay;
  const nights = useRange(nightCollection, { ...getBaselineRange(date), endDate: date });

  if (nights.status !== 'ready') {
    return (
      <Screen header={<NavigationBar exit="close" />}>
        <LoadPlaceholder load={nights} />
      </Screen>
    );
  }
  return <PrefilledWizard date={date} nights={nights.value} isEdit={route.params?.isEdit} />;
}

interface PrefilledWizardProps {
  date: CalendarDate;
  /** The night of `date`, if any, and the recent nights before it. */
  nights: Night[];
  isEdit?: boolean;
}

function PrefilledWizard({ date, nights, isEdit }: PrefilledWizardProps): ReactNode {
  const profile = useProfile();
  // Computed once, because saving changes `nights` while the wizard is still closing.
  const [wizardProps] = useState(() => {
    const originalNight = isEdit ? nights.find((night) => night.date === date) : undefined;
    if (originalNight) return { originalNight, defaultInput: createEditInput(originalNight) };
    return { defaultInput: createDefaultInput(date, profile, nights) };
  });
  return <NightWizard {...wizardProps} />;
}
