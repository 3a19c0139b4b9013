import { useState, type ReactNode } from 'react';

import { FieldCard } from '@/components/controls/FieldCard';
import { Stepper } from '@/components/controls/Stepper';
import { Banner } from '@/components/feedback/Banner';
import { TimeCard } from '@/components/time/TimeCard';
import { formatCount } from '@/domain/format/count';
import {
  computeEveningPlan,
  isAfterCaffeineCutoff,
  suggestLastCupTime,
} from '@/domain/routine/eveningPlan';
import { MAX_CAFFEINE_CUPS } from '@/domain/routine/habitLog';
import { useClockTime, useFormatter } from '@/hooks/useEnvironment';
import { useProfile } from '@/hooks/useProfile';

import { ActivitySheet, type ActivitySheetProps } from './ActivitySheet';

export function CaffeineSheet({ day, onClose }: ActivitySheetProps): ReactNode {
  const profile = useProfile();
  const currentTime = useClockTime();
  const { formatTime } = useFormatter();
  const [caffeineCups, setCaffeineCups] = useState(day.caffeineCups ?? 0);
  const [lastCupTime, setLastCupTime] = useState(
    day.lastCaffeineAt ?? suggestLastCupTime(profile, currentTime),
  );
  const lastCaffeineAt = caffeineCups > 0 ? lastCupTime : null;
  const cutoff = formatTime(computeEveningPlan(profile.bedtimeTarget).lastCaffeine);

  return (
    <ActivitySheet
      completion={{ kind: 'caffeine', answers: { caffeineCups, lastCaffeineAt } }}
      submitLabel="Save check-in"
      onClose={onClose}
    >
      <FieldCard label="Cups today" hint="Coffee, tea, cola and energy drinks all count.">
        <Stepper
          label="cups"
          value={caffeineCups}
          valueText={formatCount(caffeineCups, 'cup')}
          maximum={MAX_CAFFEINE_CUPS}
          onChange={setCaffeineCups}
        />
      </FieldCard>
      {lastCaffeineAt && (
        <TimeCard
          icon="coffee"
          label="Last cup"
          time={lastCaffeineAt}
          caption={`Your cut-off is ${cutoff}`}
          onChange={setLastCupTime}
        />
      )}
      {lastCaffeineAt && isAfterCaffeineCutoff(profile, lastCaffeineAt) && (
        <Banner tone="info" message="Caffeine this close to bedtime can make sleep lighter." />
      )}
    </ActivitySheet>
  );
}
