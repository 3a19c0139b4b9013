import type { ReactNode } from 'react';

import { BenefitList, type Benefit } from '@/components/display/BenefitList';
import { Surface } from '@/components/layout/Surface';
import { arcColors } from '@/constants/theme';
import { isActivityDone } from '@/domain/routine/routineDay';

import { ActivitySheet, type ActivitySheetProps } from './ActivitySheet';

const color = arcColors.hygiene;

const SCREEN_OFF_TIPS: Benefit[] = [
  { icon: 'bell-off', color, title: 'Silence it', description: 'Switch on Do Not Disturb.' },
  { icon: 'battery-charging', color, title: 'Park it', description: 'Charge it out of reach.' },
  { icon: 'book', color, title: 'Swap it', description: 'A book, a shower or some music.' },
];

const LIGHTS_OFF_TIPS: Benefit[] = [
  { icon: 'thermometer', color, title: 'Cool', description: 'A little cooler than by day.' },
  { icon: 'eye-off', color, title: 'Dark', description: 'Curtains drawn, clock turned away.' },
  { icon: 'volume-x', color, title: 'Quiet', description: 'Earplugs or a fan if you need them.' },
];

interface TipSheetProps extends ActivitySheetProps {
  kind: 'screenOff' | 'lightsOff';
  tips: Benefit[];
  submitLabel: string;
}

function TipSheet({ kind, tips, submitLabel, day, onClose }: TipSheetProps): ReactNode {
  return (
    <ActivitySheet
      completion={{ kind }}
      submitLabel={isActivityDone(day, kind) ? 'Done for today' : submitLabel}
      onClose={onClose}
    >
      <Surface>
        <BenefitList benefits={tips} />
      </Surface>
    </ActivitySheet>
  );
}

export function ScreenOffSheet(props: ActivitySheetProps): ReactNode {
  return (
    <TipSheet
      {...props}
      kind="screenOff"
      tips={SCREEN_OFF_TIPS}
      submitLabel="I’m putting screens away"
    />
  );
}

export function LightsOffSheet(props: ActivitySheetProps): ReactNode {
  return (
    <TipSheet
      {...props}
      kind="lightsOff"
      tips={LIGHTS_OFF_TIPS}
      submitLabel="Lights are going off"
    />
  );
}
