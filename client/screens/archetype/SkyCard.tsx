import { useId, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';
import Svg, { Defs, G, RadialGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '@/components/display/AppText';
import { StarField } from '@/components/graphics/StarField';
import { Row } from '@/components/layout/Stack';
import { CardFrameArt } from '@/components/rewards/CardFrameArt';
import { CARD_FRAME_COLORS } from '@/constants/cosmetics';
import { palette, radius, space } from '@/constants/theme';
import { useEquipment } from '@/hooks/useEquipment';

const MAX_CARD_WIDTH = 400;

interface SkyCardProps {
  skyColor: string;
  /** Shown in the top right corner. */
  caption: string;
  children: ReactNode;
  ref?: Ref<HostInstance>;
}

/** A night sky in the equipped frame. It is opaque, so that a capture of it needs no backdrop. */
export function SkyCard({ skyColor, caption, children, ref }: SkyCardProps): ReactNode {
  const gradientId = useId();
  const frameId = useEquipment().cardFrame;
  const [size, setSize] = useState({ width: 0, height: 0 });
  return (
    <View
      ref={ref}
      testID="sky-card"
      collapsable={false}
      style={styles.card}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size.width > 0 && (
        <Svg width={size.width} height={size.height} style={styles.sky}>
          <Defs>
            <RadialGradient id={gradientId} cx="50%" cy="36%" fx="50%" fy="36%" r="62%">
              <Stop offset={0} stopColor={skyColor} />
              <Stop offset={1} stopColor={palette.inset} />
            </RadialGradient>
          </Defs>
          <Rect
            width={size.width}
            height={size.height}
            rx={radius.xxl}
            fill={`url(#${gradientId})`}
          />
          <G transform={`translate(${space.lg} ${space.xxxl})`} opacity={0.7}>
            <StarField
              width={size.width - 2 * space.lg}
              height={size.width * 0.75}
              starCount={44}
            />
          </G>
        </Svg>
      )}
      <Row isSpread>
        <AppText variant="overline" color={CARD_FRAME_COLORS[frameId]} maxFontSizeMultiplier={1.1}>
          Duskwell
        </AppText>
        <AppText variant="overline" color={palette.textSecondary} maxFontSizeMultiplier={1.1}>
          {caption}
        </AppText>
      </Row>
      {children}
      {size.width > 0 && <CardFrameArt frameId={frameId} width={size.width} height={size.height} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: MAX_CARD_WIDTH,
    alignSelf: 'center',
    gap: space.lg,
    padding: space.xl + 2,
    borderRadius: radius.xxl,
    backgroundColor: palette.inset,
  },
  sky: { position: 'absolute', top: 0, left: 0 },
});
