import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { SectionHeading } from '@/components/display/Headings';
import { Entrance } from '@/components/layout/Entrance';
import { EveningPlanCard } from '@/components/routine/EveningPlanCard';
import { QuestList } from '@/components/routine/QuestList';
import { getLastNightDate } from '@/domain/nights/lastNight';
import { getMinutesUntilBedtime } from '@/domain/routine/eveningPlan';
import { useClockTime, useEnvironment } from '@/hooks/useEnvironment';
import { useNightCount } from '@/hooks/useNights';
import { useProfile } from '@/hooks/useProfile';
import type { WeekSummary } from '@/hooks/useRoutine';

import { FirstNightSection } from './FirstNightSection';
import { HeroCard } from './HeroCard';
import { ProgressTiles } from './ProgressTiles';
import { RecentNights } from './RecentNights';
import { UpNextCard } from './UpNextCard';
import { useActivityLauncher } from '../routine/useActivityLauncher';

export function DashboardContent({ week }: { week: WeekSummary }): ReactNode {
  const navigation = useNavigation();
  const profile = useProfile();
  const hasNights = useNightCount() > 0;
  const { openActivity, openQuest, sheet } = useActivityLauncher(week.today);
  const minutesUntilBedtime = getMinutesUntilBedtime(profile, useClockTime());
  const lastNightDate = useEnvironment(({ now }) => getLastNightDate(profile, now));
  const lastNight = week.nights.filter(({ date }) => date >= lastNightDate).at(-1);
  const logNight = (): void => navigation.navigate('NightWizard', { date: lastNightDate });

  return (
    <>
      <Entrance>
        {hasNights ? (
          <HeroCard day={week.today} lastNight={lastNight}>
            {!lastNight && <ActionButton label="Log last night" onPress={logNight} />}
          </HeroCard>
        ) : (
          <FirstNightSection day={week.today} onLogNight={logNight} onOpenActivity={openActivity} />
        )}
      </Entrance>
      <Entrance index={1}>
        <ProgressTiles week={week} />
        {hasNights && <UpNextCard day={week.today} onOpen={openActivity} />}
      </Entrance>
      <Entrance index={2}>
        <QuestList quests={week.quests} onOpen={openQuest} />
      </Entrance>
      <Entrance index={3}>
        <SectionHeading title="Tonight’s plan" />
        <EveningPlanCard
          bedtime={profile.bedtimeTarget}
          minutesUntilBedtime={minutesUntilBedtime}
          onPress={() => openActivity('bedtimePlan')}
        />
        <RecentNights nights={week.nights} />
      </Entrance>
      {sheet}
    </>
  );
}
