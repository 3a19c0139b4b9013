import type { ReactNode } from 'react';

import { AppText } from '@/components/display/AppText';
import { ProgressBar } from '@/components/display/ProgressBar';
import { Row } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { PremiumPrompt } from '@/components/premium/PremiumPrompt';
import { palette } from '@/constants/theme';
import { useLevelProgress, useRewardTotals } from '@/hooks/useRewards';
import { PLAN_LIMITS } from '@shared/plans';

export function LevelCard(): ReactNode {
  const { level, earnedXp, requiredXp, isCapped } = useLevelProgress();
  const { xp } = useRewardTotals();
  return (
    <>
      <Surface>
        <Row isSpread>
          <AppText variant="headline">Level {level}</AppText>
          <AppText variant="detail" color={palette.textSecondary}>
            {xp} XP in total
          </AppText>
        </Row>
        <ProgressBar fraction={isCapped ? 1 : earnedXp / requiredXp} color={palette.coach} />
        {!isCapped && (
          <AppText variant="caption" color={palette.textSecondary}>
            {requiredXp - earnedXp} XP to level {level + 1}
          </AppText>
        )}
      </Surface>
      {isCapped && (
        <PremiumPrompt
          title={`Free levels stop at ${PLAN_LIMITS.free.maxLevel}`}
          message="With Premium, the XP you earn from then on counts toward new levels."
        />
      )}
    </>
  );
}
