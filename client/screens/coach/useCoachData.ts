import { getCoachDataRange, type CoachData } from '@/domain/coach/coachData';
import { combineLoads, mapLoad, useRange, type Load } from '@/hooks/useDocuments';
import { useEnvironment, useFormatter } from '@/hooks/useEnvironment';
import { useProfile } from '@/hooks/useProfile';
import { nightCollection } from '@/stores/nights/nightDocuments';
import { routineDayCollection } from '@/stores/routine/routineDocuments';

export function useCoachData(): Load<CoachData> {
  const profile = useProfile();
  const formatter = useFormatter();
  const now = useEnvironment((environment) => environment.now);
  const range = getCoachDataRange(now);
  const records = combineLoads(
    useRange(nightCollection, range),
    useRange(routineDayCollection, range),
  );
  return mapLoad(records, ([nights, routineDays]) => ({
    nights,
    routineDays,
    profile,
    now,
    formatter,
  }));
}
