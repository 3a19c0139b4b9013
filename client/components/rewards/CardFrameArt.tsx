import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
  type RectProps,
} from 'react-native-svg';

import { CARD_FRAME_COLORS, PRISM_COLORS } from '@/constants/cosmetics';
import { palette, radius } from '@/constants/theme';
import type { CardFrameId } from '@/domain/rewards/collectibles';

import { SPARKLE_PATH } from '../display/Icon';

interface FrameProps {
  color: string;
  width: number;
  height: number;
}

function Outline({
  inset,
  width,
  height,
  color,
  ...rectProps
}: FrameProps & RectProps & { inset: number }): ReactNode {
  return (
    <Rect
      x={inset}
      y={inset}
      width={width - 2 * inset}
      height={height - 2 * inset}
      rx={radius.xxl - inset}
      stroke={color}
      fill="none"
      {...rectProps}
    />
  );
}

/** Mirrors `children`, drawn for the top left corner, into all four corners. */
function Corners({ width, height, children }: FrameProps & { children: ReactNode }): ReactNode {
  return [
    'scale(1 1)',
    `translate(${width} 0) scale(-1 1)`,
    `translate(0 ${height}) scale(1 -1)`,
    `translate(${width} ${height}) scale(-1 -1)`,
  ].map((transform) => (
    <G key={transform} transform={transform}>
      {children}
    </G>
  ));
}

function StarlightFrame(frame: FrameProps): ReactNode {
  return <Outline {...frame} inset={0.75} strokeWidth={1.5} opacity={0.7} />;
}

function StitchFrame(frame: FrameProps): ReactNode {
  return (
    <>
      <Outline {...frame} inset={6} strokeWidth={12} opacity={0.2} />
      <Outline
        {...frame}
        inset={6}
        strokeWidth={2}
        strokeDasharray={[6, 6]}
        strokeLinecap="round"
      />
    </>
  );
}

function MoonPhasesFrame(frame: FrameProps): ReactNode {
  const { width, height, color } = frame;
  const shadowOffsets = [3, 6, null, -6, -3];
  return (
    <>
      <Outline {...frame} inset={1.5} strokeWidth={3} opacity={0.5} />
      {[12, height - 12].flatMap((y) =>
        shadowOffsets.map((shadowOffset, index) => {
          const x = width / 2 + (index - 2) * 17;
          return (
            <G key={`${y}/${index}`}>
              <Circle cx={x} cy={y} r={5} fill={color} />
              {shadowOffset && <Circle cx={x + shadowOffset} cy={y} r={5} fill={palette.inset} />}
            </G>
          );
        }),
      )}
    </>
  );
}

function ObservatoryFrame(frame: FrameProps): ReactNode {
  return (
    <>
      <Outline {...frame} inset={0.75} strokeWidth={1.5} />
      <Outline {...frame} inset={4} strokeWidth={7} strokeDasharray={[1, 7]} />
      <Outline {...frame} inset={11} strokeWidth={1} opacity={0.5} />
    </>
  );
}

function DecoFrame(frame: FrameProps): ReactNode {
  return (
    <>
      <Outline {...frame} inset={1} strokeWidth={2} />
      <Corners {...frame}>
        <Path d="M7 56V18H18V7H56M12 40V12H40" stroke={frame.color} strokeWidth={1.5} fill="none" />
      </Corners>
    </>
  );
}

function PrismFrame(frame: FrameProps): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
          {PRISM_COLORS.map((color, index) => (
            <Stop key={color} offset={index / (PRISM_COLORS.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Outline {...frame} color={`url(#${gradientId})`} inset={6} strokeWidth={12} opacity={0.2} />
      <Outline {...frame} color={`url(#${gradientId})`} inset={2.5} strokeWidth={5} />
    </>
  );
}

function CrownFrame(frame: FrameProps): ReactNode {
  const { width, color } = frame;
  return (
    <>
      <Outline {...frame} inset={2} strokeWidth={4} />
      <Outline
        {...frame}
        inset={9}
        strokeWidth={2.5}
        strokeDasharray={[0.1, 7]}
        strokeLinecap="round"
      />
      <Corners {...frame}>
        <Path d={SPARKLE_PATH} fill={color} transform="translate(4 4) scale(0.8)" />
      </Corners>
      <Path
        d="M-15 30L-18 14L-8 21L0 10L8 21L18 14L15 30Z"
        fill={color}
        transform={`translate(${width / 2} 2)`}
      />
    </>
  );
}

const FRAMES: Record<CardFrameId, (frame: FrameProps) => ReactNode> = {
  starlight: StarlightFrame,
  stitch: StitchFrame,
  moonPhases: MoonPhasesFrame,
  observatory: ObservatoryFrame,
  deco: DecoFrame,
  prism: PrismFrame,
  crown: CrownFrame,
};

interface CardFrameArtProps {
  frameId: CardFrameId;
  width: number;
  height: number;
}

/** Overlays a card of this size whose corner radius is `radius.xxl`. */
export function CardFrameArt({ frameId, width, height }: CardFrameArtProps): ReactNode {
  const Frame = FRAMES[frameId];
  return (
    <Svg
      testID={`frame-${frameId}`}
      width={width}
      height={height}
      style={styles.overlay}
      aria-hidden
    >
      <Frame color={CARD_FRAME_COLORS[frameId]} width={width} height={height} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
