import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/components/display/AppText';
import { FillingArc } from '@/components/graphics/FillingArc';
import { RATING_STYLES } from '@/components/nights/nightText';
import { palette, space } from '@/constants/theme';
import type { Night } from '@/domain/nights/night';
import { rateNight } from '@/domain/nights/rating';

const WIDTH = 190;
const HEIGHT = 144;
const STROKE_WIDTH = 13;
const SWEEP_ANGLE = 232;
const CIRCLE = { center: WIDTH / 2, radius: (WIDTH - STROKE_WIDTH) / 2 };

export function ScoreGauge({ night }: { night: Night }): ReactNode {
  const { label, color } = RATING_STYLES[rateNight(night)];
  return (
    <View accessible aria-label={`Sleep score ${night.score}, ${label}`} style={styles.gauge}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <FillingArc
          circle={CIRCLE}
          startAngle={-SWEEP_ANGLE / 2}
          sweepAngle={SWEEP_ANGLE}
          fraction={night.score / 100}
          stroke={color}
          trackStroke={palette.border}
          strokeWidth={STROKE_WIDTH}
        />
      </Svg>
      <AppText variant="display" maxFontSizeMultiplier={1}>
        {night.score}
      </AppText>
      <AppText variant="bodyBold" color={color} maxFontSizeMultiplier={1.2} style={styles.rating}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: WIDTH, height: HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  rating: { marginTop: -space.xs, marginBottom: space.md },
});
