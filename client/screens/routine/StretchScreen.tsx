import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { ActionButton } from '@/components/controls/ActionButton';
import { Badge } from '@/components/display/Badge';
import { Footnote, PageHeading } from '@/components/display/Headings';
import { FillingArc } from '@/components/graphics/FillingArc';
import { arcColors, palette, withAlpha } from '@/constants/theme';
import type { SequencePosition } from '@/domain/routine/guidedSequence';
import { isActivityDone } from '@/domain/routine/routineDay';
import { useGuidedTimer } from '@/hooks/useGuidedTimer';
import { useActivityCompletion, useRoutineDay } from '@/hooks/useRoutine';

import { ExerciseSheet } from './ExerciseSheet';
import { GuidedScreen } from './GuidedScreen';
import { STRETCH_MOVES, type StretchMove } from './stretchMoves';

const MAX_FIGURE_SIZE = 270;
const FINISHED_TEXT = {
  title: 'All loosened up',
  subtitle: 'Add today’s exercise to see how it goes with your sleep.',
};

export function StretchScreen(): ReactNode {
  const load = useRoutineDay();
  const doneDay =
    load.status === 'ready' && isActivityDone(load.value, 'stretch') ? load.value : null;
  const [isCheckInOpen, setIsCheckInOpen] = useState(false);
  const completion = useActivityCompletion();
  const timer = useGuidedTimer(STRETCH_MOVES, () => completion.run({ kind: 'stretch' }));
  const { status, position } = timer;

  const checkInButton = doneDay && (
    <ActionButton
      label={doneDay.exerciseMin === null ? 'Add today’s exercise' : 'Change today’s exercise'}
      variant="secondary"
      onPress={() => setIsCheckInOpen(true)}
    />
  );

  return (
    <>
      <GuidedScreen
        kind="stretch"
        timer={timer}
        completion={completion}
        finishedText={FINISHED_TEXT}
        secondaryAction={checkInButton}
      >
        {position && (
          <>
            <Badge
              label={`Move ${position.stepIndex + 1} of ${STRETCH_MOVES.length} · ${position.remainingSec} s`}
              color={arcColors.physical}
            />
            <StretchFigure key={position.stepIndex} position={position} />
            <PageHeading
              title={position.step.name}
              subtitle={position.step.instruction}
              isCentered
            />
            {status === 'ready' && <Footnote>Move gently, and skip anything that hurts.</Footnote>}
          </>
        )}
      </GuidedScreen>
      {isCheckInOpen && doneDay && (
        <ExerciseSheet day={doneDay} onClose={() => setIsCheckInOpen(false)} />
      )}
    </>
  );
}

function StretchFigure({ position }: { position: SequencePosition<StretchMove> }): ReactNode {
  const size = Math.min(MAX_FIGURE_SIZE, useWindowDimensions().height * 0.34);
  const { figure, durationSec } = position.step;
  return (
    <Svg width={size} height={size} viewBox="0 0 140 140" aria-hidden>
      <Circle cx={70} cy={70} r={62} fill={withAlpha(arcColors.physical, 0.08)} />
      <FillingArc
        circle={{ center: 70, radius: 68 }}
        startAngle={0}
        sweepAngle={359.9}
        fraction={1 - position.remainingSec / durationSec}
        stroke={arcColors.physical}
        trackStroke={withAlpha(arcColors.physical, 0.16)}
        strokeWidth={3}
      />
      <G transform="translate(20 20)" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M12 91H88" stroke={arcColors.physical} strokeWidth={2} opacity={0.5} />
        <Path d={figure.bodyPath} stroke={palette.text} strokeWidth={5} fill="none" />
        <Circle cx={figure.head.x} cy={figure.head.y} r={7} fill={palette.text} />
      </G>
    </Svg>
  );
}
