import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 360;

/** True on a narrow phone or with large text, where side-by-side layouts need to give way. */
export function useIsCompact(minWidth = COMPACT_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) < minWidth;
}
