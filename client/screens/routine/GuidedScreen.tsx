import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { PageHeading } from '@/components/display/Headings';
import { Icon } from '@/components/display/Icon';
import { SubmitButton } from '@/components/feedback/SubmitButton';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { Emblem } from '@/components/rewards/Emblem';
import { ACTIVITY_STYLES } from '@/components/routine/routineText';
import { space } from '@/constants/theme';
import type { ActionState } from '@/hooks/useAction';
import type { GuidedTimer } from '@/hooks/useGuidedTimer';
import type { ActivityCompletion } from '@/stores/routine/routineActions';

interface GuidedScreenProps {
  kind: 'breathing' | 'stretch';
  timer: GuidedTimer<unknown>;
  /** The action that ran when `timer` finished. */
  completion: ActionState<[ActivityCompletion]>;
  finishedText: { title: string; subtitle: string };
  /** Shown above the main button before the start and after the end. */
  secondaryAction?: ReactNode;
  /** Shown until `timer` finishes. */
  children: ReactNode;
}

/** The frame of a timed activity: its controls, and its finished state. */
export function GuidedScreen(props: GuidedScreenProps): ReactNode {
  const { kind, timer, completion, finishedText, secondaryAction, children } = props;
  const navigation = useNavigation();
  const { title, color } = ACTIVITY_STYLES[kind];

  const buttons = {
    ready: <ActionButton label="Start" icon="play" onPress={timer.start} />,
    running: <ActionButton label="Pause" icon="pause" variant="secondary" onPress={timer.pause} />,
    paused: <ActionButton label="Resume" icon="play" onPress={timer.start} />,
    finished: (
      <SubmitButton
        label="Done"
        action={completion}
        onPress={() => (completion.hasFailed ? completion.run({ kind }) : navigation.goBack())}
      />
    ),
  };
  const isInProgress = timer.status === 'running' || timer.status === 'paused';

  return (
    <Screen
      header={<NavigationBar title={title} exit="close" />}
      glowColor={color}
      footer={
        <Column gap={space.sm}>
          {!isInProgress && secondaryAction}
          {buttons[timer.status]}
        </Column>
      }
    >
      <Column isCentered gap={space.xl} style={styles.stage}>
        {timer.status === 'finished' ? (
          <>
            <Emblem color={color}>
              <Icon name="check" size={48} color={color} />
            </Emblem>
            <PageHeading {...finishedText} isCentered />
          </>
        ) : (
          children
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ stage: { flexGrow: 1, justifyContent: 'center' } });
