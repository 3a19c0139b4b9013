import type { ReactNode } from 'react';
import Svg, { Circle, Line, Text } from 'react-native-svg';

import { fontFamilies, palette, textStyles } from '@/constants/theme';

const WIDTH = 300;
const HEIGHT = 72;
const AXIS_Y = 36;
/** The years shown beyond each marker. */
const MARGIN_YEARS = 6;
const LABEL_STYLE = {
  fontFamily: fontFamilies.bold,
  fontSize: textStyles.caption.fontSize,
  textAnchor: 'middle',
} as const;

interface AgeScaleProps {
  realAge: number;
  sleepAge: number;
  color: string;
}

/** Both ages on a ruler with one tick per year. The enclosing card's label must state them. */
export function AgeScale({ realAge, sleepAge, color }: AgeScaleProps): ReactNode {
  const difference = Math.abs(sleepAge - realAge);
  const marginYears = Math.max(MARGIN_YEARS, Math.ceil(difference / 3));
  const firstAge = Math.min(realAge, sleepAge) - marginYears;
  const ages = Array.from(
    { length: difference + 2 * marginYears + 1 },
    (_, index) => firstAge + index,
  );
  const getX = (age: number): number => ((age - firstAge + 0.5) / ages.length) * WIDTH;

  return (
    <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      {ages.map((age) => {
        const halfLength = age % 5 === 0 ? 9 : 5;
        return (
          <Line
            key={age}
            x1={getX(age)}
            x2={getX(age)}
            y1={AXIS_Y - halfLength}
            y2={AXIS_Y + halfLength}
            stroke={palette.borderStrong}
            strokeWidth={1.5}
            strokeLinecap="round"
          />
        );
      })}
      <Line
        x1={getX(realAge)}
        x2={getX(sleepAge)}
        y1={AXIS_Y}
        y2={AXIS_Y}
        stroke={color}
        strokeWidth={4}
      />
      <Circle cx={getX(sleepAge)} cy={AXIS_Y} r={13} fill={color} opacity={0.2} />
      <Circle cx={getX(sleepAge)} cy={AXIS_Y} r={8} fill={color} />
      <Circle cx={getX(realAge)} cy={AXIS_Y} r={5} fill={palette.text} />
      <Text {...LABEL_STYLE} x={getX(sleepAge)} y={15} fill={color}>
        Sleep age
      </Text>
      <Text {...LABEL_STYLE} x={getX(realAge)} y={HEIGHT - 6} fill={palette.textSecondary}>
        Your age
      </Text>
    </Svg>
  );
}
