import { palette } from '@/constants/theme';
import { COLLECTIBLES } from '@/domain/rewards/collectibles';
import { HIGH_SCORE_THRESHOLD, type RewardEvent } from '@/domain/rewards/rewards';

import type { ListRowProps } from '../layout/ListRow';
import { ACTIVITY_STYLES, QUEST_STYLES } from '../routine/routineText';

type RewardStyle = Pick<ListRowProps, 'icon' | 'color' | 'title'>;

const STYLES_BY_SUBJECT: Record<'activity' | 'quest', Record<string, RewardStyle>> = {
  activity: ACTIVITY_STYLES,
  quest: QUEST_STYLES,
};

export function describeReward({ kind, subject }: RewardEvent): RewardStyle {
  switch (kind) {
    case 'activity':
    case 'quest':
      return STYLES_BY_SUBJECT[kind][subject] ?? { icon: 'award', title: 'Reward' };
    case 'highScore':
      return { icon: 'sunrise', title: `Scored ${HIGH_SCORE_THRESHOLD} or more` };
    case 'battleWin':
      return { icon: 'users', color: palette.coach, title: 'Won a battle' };
    case 'milestone':
      return { icon: 'zap', color: palette.stardust, title: `${subject}-day streak` };
    case 'forge': {
      const name = COLLECTIBLES.find(({ id }) => id === subject)?.name ?? 'an item';
      return { icon: 'tool', color: palette.textSecondary, title: `Forged ${name}` };
    }
  }
}

/** "+25 XP · +3 Stardust", without the amounts that are 0. */
export function formatRewardAmounts({ xp, stardust }: RewardEvent): string {
  const stardustText = `${stardust < 0 ? '−' : '+'}${Math.abs(stardust)} Stardust`;
  return [xp > 0 && `+${xp} XP`, stardust !== 0 && stardustText].filter(Boolean).join(' · ');
}
