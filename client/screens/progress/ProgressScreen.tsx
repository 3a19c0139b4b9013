import type { ReactNode } from 'react';

import { SectionHeading } from '@/components/display/Headings';
import { LoadPlaceholder } from '@/components/feedback/LoadPlaceholder';
import { Entrance } from '@/components/layout/Entrance';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { RewardHistory } from '@/components/rewards/RewardHistory';
import { QuestList } from '@/components/routine/QuestList';
import { useWeekSummary, type WeekSummary } from '@/hooks/useRoutine';

import { LevelCard } from './LevelCard';
import { StreakCard } from './StreakCard';
import { useActivityLauncher } from '../routine/useActivityLauncher';

export function ProgressScreen(): ReactNode {
  const week = useWeekSummary();
  return (
    <Screen header={<NavigationBar title="Quests and streak" />}>
      {week.status === 'ready' ? (
        <ProgressContent week={week.value} />
      ) : (
        <LoadPlaceholder load={week} />
      )}
    </Screen>
  );
}

function ProgressContent({ week }: { week: WeekSummary }): ReactNode {
  const { openQuest, sheet } = useActivityLauncher(week.today);
  return (
    <>
      <Entrance>
        <StreakCard week={week} />
        <LevelCard />
      </Entrance>
      <Entrance index={1}>
        <QuestList quests={week.quests} onOpen={openQuest} />
      </Entrance>
      <Entrance index={2}>
        <SectionHeading title="Past rewards" />
        <RewardHistory
          isListed={({ kind }) => kind !== 'forge'}
          emptyMessage="Finish an activity or a quest, and its reward appears here."
        />
      </Entrance>
      {sheet}
    </>
  );
}
