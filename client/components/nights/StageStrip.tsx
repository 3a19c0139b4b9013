import type { ReactNode } from 'react';

import { stageColors } from '@/constants/theme';
import type { StageMinutes } from '@/domain/nights/night';

import { SLEEP_STAGES } from './nightText';
import { SegmentBar } from '../display/SegmentBar';

/** A thumbnail of the stage bar, light enough for list rows. */
export function StageStrip({ stages }: { stages: StageMinutes }): ReactNode {
  const segments = SLEEP_STAGES.map(({ key }) => ({
    weight: stages[key],
    color: stageColors[key],
  }));
  return <SegmentBar segments={segments} />;
}
