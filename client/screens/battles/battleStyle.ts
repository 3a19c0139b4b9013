import type { IconName } from '@/components/display/Icon';
import { palette } from '@/constants/theme';
import type { BattleOutcome } from '@shared/battles/outcome';

export const PLAYER_COLORS = { own: palette.action, rival: palette.coach };

export const OUTCOME_STYLES: Record<BattleOutcome, { icon: IconName; color: string }> = {
  win: { icon: 'award', color: palette.stardust },
  loss: { icon: 'flag', color: PLAYER_COLORS.rival },
  draw: { icon: 'repeat', color: palette.success },
  cancelled: { icon: 'slash', color: palette.textSecondary },
  withdrawn: { icon: 'corner-up-left', color: palette.textSecondary },
  declined: { icon: 'x', color: palette.textSecondary },
  expired: { icon: 'clock', color: palette.textSecondary },
};
