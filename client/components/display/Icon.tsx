import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { palette } from '@/constants/theme';

export type IconName = FeatherIconName | 'sparkle';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A four-pointed star in a 24 by 24 box. Feather has no such icon. */
export const SPARKLE_PATH =
  'M12 0C13 7 17 11 24 12C17 13 13 17 12 24C11 17 7 13 0 12C7 11 11 7 12 0Z';

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = palette.text }: IconProps): ReactNode {
  if (name !== 'sparkle') return <Feather name={name} size={size} color={color} aria-hidden />;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path d={SPARKLE_PATH} fill={color} />
    </Svg>
  );
}
