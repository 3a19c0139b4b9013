import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radius, withAlpha } from '@/constants/theme';

import { Row } from './Stack';

interface StepIndicatorProps {
  stepIndex: number;
  stepCount: number;
}

export function StepIndicator({ stepIndex, stepCount }: StepIndicatorProps): ReactNode {
  return (
    <Row accessible role="progressbar" aria-label={`Step ${stepIndex + 1} of ${stepCount}`}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index < stepIndex && styles.done,
            index === stepIndex && styles.current,
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: palette.borderStrong },
  done: { backgroundColor: withAlpha(palette.action, 0.5) },
  current: { width: 24, backgroundColor: palette.action },
});
