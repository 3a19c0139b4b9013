import type { ReactNode } from 'react';

import { BenefitList, type Benefit } from '@/components/display/BenefitList';
import { Footnote } from '@/components/display/Headings';
import { palette } from '@/constants/theme';
import { REWARD_AMOUNTS } from '@/domain/rewards/rewards';

const { xp, stardust } = REWARD_AMOUNTS.battleWin;

const RULES: Benefit[] = [
  {
    icon: 'moon',
    color: palette.action,
    title: 'Sleep scores add up',
    description: 'From the day after you both join.',
  },
  {
    icon: 'clock',
    color: palette.coach,
    title: 'Log by noon the next day',
    description: 'A night you miss counts as 0.',
  },
  {
    icon: 'award',
    color: palette.stardust,
    title: 'The higher total wins',
    description: `Worth ${xp} XP and ${stardust} Stardust.`,
  },
];

export function BattleRules(): ReactNode {
  return <BenefitList benefits={RULES} />;
}

export function ScoreFootnote(): ReactNode {
  return (
    <Footnote>
      Scores are self-reported. The first one you log for a night is final, and it is all that your
      opponent sees of that night.
    </Footnote>
  );
}
