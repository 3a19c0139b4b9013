import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import type { RingSkin } from '@/constants/cosmetics';
import { withAlpha } from '@/constants/theme';
import { ARC_KINDS, type ArcKind } from '@/domain/routine/activities';

import { SPARKLE_PATH } from '../display/Icon';
import { FillingArc } from '../graphics/FillingArc';
import { createArcPath, createTickPath, getPointOnCircle } from '../graphics/geometry';

const VIEW_SIZE = 200;
const CENTER = VIEW_SIZE / 2;
const ARC_SPAN = 120;
const ARC_GAP = 20;
const SWEEP_ANGLE = ARC_SPAN - ARC_GAP;
const TRACK_ALPHA = 0.16;
const MARK_COUNTS = { beads: 6, ticks: 12 };

interface RingArtProps {
  skin: RingSkin;
  /** How full each arc is, from 0 to 1. */
  fractions: Record<ArcKind, number>;
  size: number;
}

interface ArcProps {
  skin: RingSkin;
  kind: ArcKind;
  startAngle: number;
  fraction: number;
}

export function RingArt({ skin, fractions, size }: RingArtProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`} aria-hidden>
      {ARC_KINDS.map((kind, index) => {
        const startAngle = index * ARC_SPAN + ARC_GAP / 2;
        const arcProps = { skin, kind, startAngle, fraction: fractions[kind] };
        return (
          <G key={kind}>
            <ArcOrnament {...arcProps} />
            {skin.pattern === 'solid' ? <SolidArc {...arcProps} /> : <MarkedArc {...arcProps} />}
          </G>
        );
      })}
    </Svg>
  );
}

function getRadius(skin: RingSkin): number {
  const ornamentMargin = skin.ornament === 'none' || skin.ornament === 'orbit' ? 0 : 9;
  return CENTER - (skin.thickness * VIEW_SIZE) / 2 - ornamentMargin;
}

function SolidArc({ skin, kind, startAngle, fraction }: ArcProps): ReactNode {
  const gradientId = useId();
  const [startColor, endColor] = skin.gradients[kind];
  const circle = { center: CENTER, radius: getRadius(skin) };
  const start = getPointOnCircle(circle, startAngle);
  const end = getPointOnCircle(circle, startAngle + SWEEP_ANGLE);
  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={start.x}
          y1={start.y}
          x2={end.x}
          y2={end.y}
        >
          <Stop offset={0} stopColor={startColor} />
          <Stop offset={1} stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <FillingArc
        circle={circle}
        startAngle={startAngle}
        sweepAngle={SWEEP_ANGLE}
        fraction={fraction}
        stroke={`url(#${gradientId})`}
        trackStroke={withAlpha(startColor, TRACK_ALPHA)}
        strokeWidth={skin.thickness * VIEW_SIZE}
      />
    </>
  );
}

function MarkedArc({ skin, kind, startAngle, fraction }: ArcProps): ReactNode {
  const markCount = skin.pattern === 'beads' ? MARK_COUNTS.beads : MARK_COUNTS.ticks;
  const thickness = skin.thickness * VIEW_SIZE;
  const circle = { center: CENTER, radius: getRadius(skin) };
  const [color] = skin.gradients[kind];

  return Array.from({ length: markCount }, (_, index) => {
    const angle = startAngle + (index * SWEEP_ANGLE) / (markCount - 1);
    const markColor = index < fraction * markCount ? color : withAlpha(color, TRACK_ALPHA);
    if (skin.pattern === 'beads') {
      const { x, y } = getPointOnCircle(circle, angle);
      return <Circle key={index} cx={x} cy={y} r={thickness / 2} fill={markColor} />;
    }
    const path = createTickPath({ center: CENTER, radius: CENTER - 3 }, angle, thickness - 6);
    return <Path key={index} d={path} stroke={markColor} strokeWidth={6} strokeLinecap="round" />;
  });
}

/** An ornament brightens as its arc fills. */
function ArcOrnament({ skin, kind, startAngle, fraction }: ArcProps): ReactNode {
  const [color] = skin.gradients[kind];
  const radius = getRadius(skin);
  const line = { stroke: color, fill: 'none', strokeLinecap: 'round' } as const;
  const opacity = 0.25 + 0.75 * fraction;

  switch (skin.ornament) {
    case 'none':
      return null;
    case 'glow': {
      const path = createArcPath({ center: CENTER, radius }, startAngle, SWEEP_ANGLE);
      return [29, 23, 17].map((width) => (
        <Path key={width} d={path} {...line} strokeWidth={width} opacity={0.12 * opacity} />
      ));
    }
    case 'orbit': {
      const path = createArcPath({ center: CENTER, radius: radius - 15 }, startAngle, SWEEP_ANGLE);
      return <Path d={path} {...line} strokeWidth={1.5} opacity={0.7 * opacity} />;
    }
    case 'corona': {
      const rays = Array.from({ length: 26 }, (_, index) =>
        createTickPath(
          { center: CENTER, radius: radius + 5 },
          startAngle + index * 4,
          index % 2 ? -2 : -6,
        ),
      );
      return <Path d={rays.join('')} {...line} strokeWidth={1.2} opacity={opacity} />;
    }
    case 'sparkles':
      return [
        { angle: -ARC_GAP / 2, offset: 6, scale: 0.7 },
        { angle: 25, offset: 13, scale: 0.25 },
        { angle: 50, offset: 12, scale: 0.36 },
        { angle: 75, offset: 13, scale: 0.25 },
      ].map(({ angle, offset, scale }) => {
        const { x, y } = getPointOnCircle(
          { center: CENTER, radius: radius + offset },
          startAngle + angle,
        );
        const transform = `translate(${x} ${y}) scale(${scale}) translate(-12 -12)`;
        return (
          <Path key={angle} d={SPARKLE_PATH} fill={color} opacity={opacity} transform={transform} />
        );
      });
  }
}
