import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { palette, radius, sizes } from '@/constants/theme';
import { roundToStep } from '@/domain/math';
import { WIZARD_MINUTE_STEP } from '@/domain/nights/wizardDefaults';
import {
  shiftClockTime,
  toClockTime,
  toMinuteOfDay,
  type ClockTime,
} from '@/domain/time/clockTime';
import { useFormatter } from '@/hooks/useEnvironment';

import { playHaptic } from '../controls/haptics';
import { Icon, type IconName } from '../display/Icon';
import { getAngleOfPoint, getPointOnCircle, type CircleGeometry } from '../graphics/geometry';

export const MINUTES_PER_DEGREE = 4;

interface DialHandleProps {
  icon: IconName;
  label: string;
  circle: CircleGeometry;
  time: ClockTime;
  onChange: (time: ClockTime) => void;
}

export function DialHandle({ icon, label, circle, time, onChange }: DialHandleProps): ReactNode {
  const { formatTime } = useFormatter();
  const position = getPointOnCircle(circle, toMinuteOfDay(time) / MINUTES_PER_DEGREE);
  const dragOrigin = useRef(position);

  // The time changes in five-minute steps and drives a form, so this runs on the JS thread.
  const drag = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    onBegin: () => {
      dragOrigin.current = position;
    },
    onUpdate: ({ translationX, translationY }) => {
      const { x, y } = dragOrigin.current;
      const angle = getAngleOfPoint(circle, { x: x + translationX, y: y + translationY });
      const nextTime = toClockTime(roundToStep(angle * MINUTES_PER_DEGREE, WIZARD_MINUTE_STEP));
      if (nextTime === time) return;
      playHaptic('selection');
      onChange(nextTime);
    },
  });

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label={`${label} dial`}
        aria-valuetext={formatTime(time)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          onChange(shiftClockTime(time, direction * WIZARD_MINUTE_STEP));
        }}
        style={[styles.target, { left: position.x, top: position.y }]}
      >
        <View style={styles.knob}>
          <Icon name={icon} size={16} color={palette.action} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.background,
  },
});
