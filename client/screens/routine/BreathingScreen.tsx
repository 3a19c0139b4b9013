import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Badge } from '@/components/display/Badge';
import { PageHeading } from '@/components/display/Headings';
import { Icon } from '@/components/display/Icon';
import { arcColors } from '@/constants/theme';
import { BREATHING_CYCLE_COUNT, BREATHING_STEPS } from '@/domain/routine/guidedSequence';
import { useGuidedTimer } from '@/hooks/useGuidedTimer';
import { useActivityCompletion } from '@/hooks/useRoutine';

import { BreathingOrb } from './BreathingOrb';
import { GuidedScreen } from './GuidedScreen';

const PROMPTS = {
  ready: {
    title: 'Get comfortable',
    subtitle: 'In for 4, hold for 7, out for 8. Stop if you feel light-headed.',
  },
  paused: { title: 'Paused', subtitle: 'Carry on when you’re ready.' },
  inhale: { title: 'Breathe in', subtitle: 'Quietly, through your nose.' },
  hold: { title: 'Hold', subtitle: 'Let your shoulders drop.' },
  exhale: { title: 'Breathe out', subtitle: 'Slowly, through your mouth.' },
};

const FINISHED_TEXT = {
  title: 'Nicely done',
  subtitle: 'Let your breath find its own pace again.',
};

export function BreathingScreen(): ReactNode {
  const completion = useActivityCompletion();
  const timer = useGuidedTimer(BREATHING_STEPS, () => completion.run({ kind: 'breathing' }));
  const { status, position } = timer;
  const phase = status === 'running' ? position?.step.phase : undefined;

  useEffect(() => {
    if (phase) AccessibilityInfo.announceForAccessibility(PROMPTS[phase].title);
  }, [phase]);

  return (
    <GuidedScreen
      kind="breathing"
      timer={timer}
      completion={completion}
      finishedText={FINISHED_TEXT}
    >
      {position && (
        <>
          <Badge
            label={`Cycle ${position.step.cycleNumber} of ${BREATHING_CYCLE_COUNT}`}
            color={arcColors.physical}
          />
          <BreathingOrb position={position} isRunning={status === 'running'}>
            {status === 'ready' ? (
              <Icon name="wind" size={40} />
            ) : (
              <AppText variant="display">{position.remainingSec}</AppText>
            )}
          </BreathingOrb>
          <PageHeading
            {...PROMPTS[phase ?? (status === 'ready' ? 'ready' : 'paused')]}
            isCentered
          />
        </>
      )}
    </GuidedScreen>
  );
}
