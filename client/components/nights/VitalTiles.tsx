import type { ReactNode } from 'react';

import { space } from '@/constants/theme';
import type { Night } from '@/domain/nights/night';

import { StatTile } from '../display/StatTile';
import { Row } from '../layout/Stack';

const NOT_MEASURED = { value: '–', caption: 'Not measured' };

export function VitalTiles({ night }: { night: Night }): ReactNode {
  const { hrAvg, spo2Avg, spo2Min } = night;
  const source = night.hrEstimated ? 'estimated' : 'measured';
  const heartRate =
    hrAvg === null ? NOT_MEASURED : { value: `${hrAvg}`, caption: `bpm · ${source}` };
  const oxygenDetail = spo2Min === null ? 'average' : `low ${spo2Min}%`;
  const oxygen =
    spo2Avg === null && spo2Min === null
      ? NOT_MEASURED
      : { value: spo2Avg === null ? '–' : `${spo2Avg}%`, caption: `${oxygenDetail} · ${source}` };
  return (
    <Row gap={space.md} isStretched>
      <StatTile icon="heart" label="Heart rate" {...heartRate} />
      <StatTile icon="droplet" label="Blood oxygen" {...oxygen} />
    </Row>
  );
}
