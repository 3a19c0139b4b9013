import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/display/AppText';
import { Footnote } from '@/components/display/Headings';
import { getPointOnCircle } from '@/components/graphics/geometry';
import { Entrance } from '@/components/layout/Entrance';
import { Column } from '@/components/layout/Stack';
import { ARCHETYPE_COLORS } from '@/constants/archetypes';
import { duskColors, palette } from '@/constants/theme';
import { formatCount } from '@/domain/format/count';
import { MIN_ARCHETYPE_NIGHT_COUNT } from '@/domain/insights/archetype';

import { ArchetypeLayout } from './ArchetypeLayout';
import { SkyCard } from './SkyCard';

const RING_SIZE = 260;
/** One star per night, alternately on an outer and an inner circle. */
const STARS = Array.from({ length: MIN_ARCHETYPE_NIGHT_COUNT }, (_, index) =>
  getPointOnCircle(
    { center: RING_SIZE / 2, radius: index % 2 === 0 ? 118 : 92 },
    (360 * index) / MIN_ARCHETYPE_NIGHT_COUNT,
  ),
);

function createStarPath(starCount: number): string {
  return STARS.slice(0, starCount)
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`)
    .join('');
}

function StarRing({ nightCount }: { nightCount: number }): ReactNode {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${RING_SIZE} ${RING_SIZE}`}
      style={StyleSheet.absoluteFill}
    >
      <Path
        d={`${createStarPath(STARS.length)}Z`}
        fill="none"
        stroke={palette.textMuted}
        strokeDasharray={[2, 5]}
        opacity={0.6}
      />
      {nightCount > 1 && (
        <Path
          d={createStarPath(nightCount)}
          fill="none"
          stroke={palette.stardust}
          strokeWidth={1.4}
        />
      )}
      {STARS.map(({ x, y }, index) =>
        index < nightCount ? (
          <G key={index}>
            <Circle cx={x} cy={y} r={9} fill={palette.stardust} opacity={0.2} />
            <Circle cx={x} cy={y} r={3.8} fill={duskColors.moon} />
          </G>
        ) : (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={3.8}
            fill={palette.inset}
            stroke={palette.textMuted}
          />
        ),
      )}
    </Svg>
  );
}

export function ArchetypeProgress({ nightCount }: { nightCount: number }): ReactNode {
  const navigation = useNavigation();
  const remainingText = formatCount(MIN_ARCHETYPE_NIGHT_COUNT - nightCount, 'night');
  return (
    <ArchetypeLayout
      footer={
        <ActionButton label="Log a night" onPress={() => navigation.navigate('NightWizard')} />
      }
    >
      <Entrance>
        <SkyCard skyColor={ARCHETYPE_COLORS.nightOwl.sky} caption="Forming">
          <View
            accessible
            role="progressbar"
            aria-label={`${nightCount} of ${MIN_ARCHETYPE_NIGHT_COUNT} nights logged`}
            style={styles.ring}
          >
            <StarRing nightCount={nightCount} />
            <AppText variant="hero">{`${nightCount}/${MIN_ARCHETYPE_NIGHT_COUNT}`}</AppText>
            <AppText variant="detail" color={palette.textSecondary}>
              nights
            </AppText>
          </View>
          <Column gap={2}>
            <AppText variant="heading" role="heading" isCentered>
              {remainingText} to go
            </AppText>
            <AppText variant="detail" color={palette.textSecondary} isCentered>
              Each night you log lights a star. Light them all to see which of the eight types you
              are.
            </AppText>
          </Column>
        </SkyCard>
        <Footnote>The nights need not be in a row, and past nights count too.</Footnote>
      </Entrance>
    </ArchetypeLayout>
  );
}

const styles = StyleSheet.create({
  ring: { width: '100%', aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
});
