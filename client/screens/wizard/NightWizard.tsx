import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { IconButton } from '@/components/controls/IconButton';
import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { DiscardPrompt } from '@/components/feedback/DiscardPrompt';
import { SubmitButton } from '@/components/feedback/SubmitButton';
import { Entrance } from '@/components/layout/Entrance';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { RowGroup } from '@/components/layout/RowGroup';
import { Screen } from '@/components/layout/Screen';
import { StepIndicator } from '@/components/layout/StepIndicator';
import { NightRow } from '@/components/nights/NightRow';
import type { ManualNightInput } from '@/domain/nights/manualNight';
import type { Night } from '@/domain/nights/night';
import { useAction } from '@/hooks/useAction';
import { useStepFlow } from '@/hooks/useStepFlow';
import { saveNight } from '@/stores/nights/nightActions';

import { FeelingStep } from './FeelingStep';
import { SummaryStep } from './SummaryStep';
import { TimesStep } from './TimesStep';
import { useWizardForm } from './useWizardForm';
import { WakefulnessStep } from './WakefulnessStep';

const STEPS = ['times', 'wakefulness', 'feeling', 'summary'] as const;

interface NightWizardProps {
  defaultInput: ManualNightInput;
  /** The night being edited. */
  originalNight?: Night;
}

export function NightWizard({ defaultInput, originalNight }: NightWizardProps): ReactNode {
  const navigation = useNavigation();
  const form = useWizardForm(defaultInput, originalNight);
  const flow = useStepFlow(form.isDirty);
  const { stepIndex } = flow;
  const step = STEPS[stepIndex];
  const error = form.getStepError(stepIndex);
  const stepProps = { input: form.input, onChange: form.applyChanges };
  const [conflictingNight, setConflictingNight] = useState<Night | null>(null);

  const saving = useAction(saveNight, {
    onSuccess: (result) => {
      if (result.status === 'conflict') setConflictingNight(result.existingNight);
      // `popTo` returns to the review that an edit came from, or else replaces the wizard.
      else navigation.dispatch(StackActions.popTo('MorningReview', { date: result.night.date }));
    },
  });

  function submitNight(canReplace: boolean): void {
    setConflictingNight(null);
    if (form.night)
      saving.run({ night: form.night, originalDate: originalNight?.date, canReplace });
  }

  async function goToStep(targetIndex: number): Promise<void> {
    flow.setStepIndex(await form.findReachableStep(targetIndex));
  }

  const header = (
    <NavigationBar
      exit={stepIndex === 0 ? 'close' : 'back'}
      center={<StepIndicator stepIndex={stepIndex} stepCount={STEPS.length} />}
      trailing={
        stepIndex > 0 && (
          <IconButton
            icon="x"
            label="Close"
            onPress={() => navigation.dispatch(StackActions.pop())}
          />
        )
      }
    />
  );

  const footer =
    step === 'summary' ? (
      <SubmitButton label="Save night" action={saving} onPress={() => submitNight(false)} />
    ) : (
      <>
        <SubmitButton label="Next" error={error} onPress={() => goToStep(stepIndex + 1)} />
        {step === 'times' && (
          <ActionButton
            label={originalNight ? 'Skip to the summary' : 'Same as usual'}
            variant="plain"
            onPress={() => goToStep(STEPS.indexOf('summary'))}
          />
        )}
      </>
    );

  return (
    <>
      <Screen scrollKey={step} header={header} footer={footer}>
        <Entrance>
          {step === 'times' && (
            <TimesStep {...stepProps} originalNight={originalNight} isInvalid={Boolean(error)} />
          )}
          {step === 'wakefulness' && <WakefulnessStep {...stepProps} />}
          {step === 'feeling' && (
            <FeelingStep
              feelings={form.feelings}
              isMeasured={form.night?.source === 'watch'}
              onChange={form.applyChanges}
            />
          )}
          {step === 'summary' && form.night && (
            <SummaryStep night={form.night} onEditStep={flow.setStepIndex} />
          )}
        </Entrance>
      </Screen>
      <DiscardPrompt flow={flow} />
      {conflictingNight && (
        <ConfirmSheet
          title="Replace this night?"
          message="You already have a night for this date. Saving replaces it."
          confirmLabel="Replace it"
          cancelLabel="Keep the saved night"
          onConfirm={() => submitNight(true)}
          onCancel={() => setConflictingNight(null)}
        >
          <RowGroup>
            <NightRow night={conflictingNight} />
          </RowGroup>
        </ConfirmSheet>
      )}
    </>
  );
}
