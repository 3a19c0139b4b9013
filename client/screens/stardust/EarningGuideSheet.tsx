import type { ReactNode } from 'react';

import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { Sheet } from '@/components/layout/Sheet';
import { palette } from '@/constants/theme';
import { HIGH_SCORE_THRESHOLD, REWARD_AMOUNTS, STREAK_MILESTONES } from '@/domain/rewards/rewards';

export function EarningGuideSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { highScore, quest, battleWin } = REWARD_AMOUNTS;
  return (
    <Sheet title="Earning Stardust" onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="sunrise"
          title={`Score ${HIGH_SCORE_THRESHOLD} or more`}
          subtitle="Logged that day or the next"
          value={`+${highScore.stardust}`}
        />
        <ListRow
          icon="check-square"
          color={palette.success}
          title="Finish a quest"
          value={`+${quest.stardust}`}
        />
        <ListRow
          icon="users"
          color={palette.coach}
          title="Win a battle"
          value={`+${battleWin.stardust}`}
        />
        {STREAK_MILESTONES.map(({ dayCount, stardust }) => (
          <ListRow
            key={dayCount}
            icon="zap"
            color={palette.stardust}
            title={`Reach a ${dayCount}-day streak`}
            value={`+${stardust}`}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
