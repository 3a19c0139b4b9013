import type { DateFormatter } from '../format/dateFormatter';
import type { Baseline } from '../nights/baseline';
import type { Night } from '../nights/night';
import type { TargetSchedule } from '../profile/profile';

export interface BriefContext {
  night: Night;
  /** Computed from the nights before `night`; null when there are none. */
  baseline: Baseline | null;
  schedule: TargetSchedule;
  formatter: DateFormatter;
}
