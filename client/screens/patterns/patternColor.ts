import { palette } from '@/constants/theme';
import type { Pattern } from '@/domain/insights/patterns';

/** Green goes with a higher score, orange with a lower one, and grey with neither. */
export function getPatternColor(pattern: Pattern): string {
  if (pattern.status === 'needsNights' || pattern.strength === 'none') return palette.textSecondary;
  return (pattern.correlation ?? 0) > 0 ? palette.success : palette.action;
}
