import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Badge } from '@/components/display/Badge';
import { Footnote } from '@/components/display/Headings';
import { LoadPlaceholder } from '@/components/feedback/LoadPlaceholder';
import { Entrance } from '@/components/layout/Entrance';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { RowGroup } from '@/components/layout/RowGroup';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { ReadinessRing } from '@/components/routine/ReadinessRing';
import { RoutineActivityItem } from '@/components/routine/RoutineActivityItem';
import { ARC_NAMES } from '@/components/routine/routineText';
import { RING_SKINS } from '@/constants/cosmetics';
import { palette, space } from '@/constants/theme';
import { formatCount } from '@/domain/format/count';
import { formatCompactDuration } from '@/domain/format/duration';
import { listArcActivities } from '@/domain/routine/activities';
import { getMinutesUntilBedtime } from '@/domain/routine/eveningPlan';
import { ACTIVITIES_PER_ARC, computeRing, countRemainingActivities } from '@/domain/routine/ring';
import type { RoutineDay } from '@/domain/routine/routineDay';
import { useClockTime, useFormatter } from '@/hooks/useEnvironment';
import { useEquipment } from '@/hooks/useEquipment';
import { useProfile } from '@/hooks/useProfile';
import { useRoutineDay } from '@/hooks/useRoutine';

import { useActivityLauncher } from './useActivityLauncher';

export function ReadinessScreen(): ReactNode {
  const day = useRoutineDay();
  return (
    <Screen header={<NavigationBar title="Readiness" />}>
      {day.status === 'ready' ? (
        <ReadinessContent day={day.value} />
      ) : (
        <LoadPlaceholder load={day} />
      )}
    </Screen>
  );
}

function ReadinessContent({ day }: { day: RoutineDay }): ReactNode {
  const { openActivity, sheet } = useActivityLauncher(day);
  const { gradients } = RING_SKINS[useEquipment().ringSkin];
  const { formatTime } = useFormatter();
  const minutesUntilBedtime = getMinutesUntilBedtime(useProfile(), useClockTime());
  const remainingCount = countRemainingActivities(day);

  return (
    <>
      <Entrance style={styles.hero}>
        <ReadinessRing day={day} size={200}>
          <AppText variant="caption" color={palette.textSecondary} maxFontSizeMultiplier={1.2}>
            {minutesUntilBedtime > 0 ? 'Bed in' : 'It’s time for'}
          </AppText>
          <AppText variant="figure" maxFontSizeMultiplier={1}>
            {minutesUntilBedtime > 0 ? formatCompactDuration(minutesUntilBedtime) : 'Bed'}
          </AppText>
          <AppText variant="caption" color={palette.textSecondary} maxFontSizeMultiplier={1.2}>
            {remainingCount > 0 ? `${formatCount(remainingCount, 'step')} to go` : 'Ring closed'}
          </AppText>
        </ReadinessRing>
      </Entrance>
      {computeRing(day).map(({ kind, doneCount, isClosed }, index) => {
        const status = isClosed ? 'Closed' : `${doneCount} of ${ACTIVITIES_PER_ARC}`;
        return (
          <Entrance key={kind} index={index + 1} style={styles.arc}>
            <Row
              isSpread
              accessible
              role="heading"
              aria-label={`${ARC_NAMES[kind]} arc: ${status}`}
            >
              <AppText variant="overline" color={gradients[kind][0]}>
                {ARC_NAMES[kind]}
              </AppText>
              <Badge label={status} color={isClosed ? palette.success : undefined} />
            </Row>
            <RowGroup>
              {listArcActivities(kind).map((activity) => (
                <RoutineActivityItem
                  key={activity}
                  kind={activity}
                  day={day}
                  onOpen={openActivity}
                />
              ))}
            </RowGroup>
          </Entrance>
        );
      })}
      <Footnote>Two steps close an arc. The ring starts afresh at {formatTime('04:00')}.</Footnote>
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center' }, arc: { gap: space.sm } });
