import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { SectionHeading } from '@/components/display/Headings';
import { DuskCard } from '@/components/feedback/DuskCard';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { RoutineActivityItem } from '@/components/routine/RoutineActivityItem';
import { ARC_KINDS, type ActivityKind } from '@/domain/routine/activities';
import { countClosedArcs } from '@/domain/routine/ring';
import type { RoutineDay } from '@/domain/routine/routineDay';

interface FirstNightSectionProps {
  day: RoutineDay;
  onLogNight: () => void;
  onOpenActivity: (kind: ActivityKind) => void;
}

/** Takes the hero card's place until a night exists. */
export function FirstNightSection({
  day,
  onLogNight,
  onOpenActivity,
}: FirstNightSectionProps): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <DuskCard
        title="Log your first night"
        message="Four quick steps give you a score, your sleep stages and a plan for tonight."
      >
        <ActionButton label="Log last night" onPress={onLogNight} />
      </DuskCard>
      <SectionHeading
        title="Start tonight"
        detail={`${countClosedArcs(day)} of ${ARC_KINDS.length} arcs`}
      />
      <RowGroup>
        <RoutineActivityItem kind="breathing" day={day} onOpen={onOpenActivity} />
        <RoutineActivityItem kind="bedtimePlan" day={day} onOpen={onOpenActivity} />
        <ListRow
          icon="target"
          title="Readiness ring"
          subtitle="All seven evening activities"
          onPress={() => navigation.navigate('Readiness')}
        />
      </RowGroup>
    </>
  );
}
