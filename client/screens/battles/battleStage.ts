import type { ReactNode } from 'react';

import type { BattleView } from '@/domain/battles/battleView';

/** The props of the screen for a waiting or a live battle. */
export interface BattleStageProps {
  view: BattleView;
  /** The state of the connection, shown above the content. */
  banner: ReactNode;
}
