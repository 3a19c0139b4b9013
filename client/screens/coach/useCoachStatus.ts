import { computeAllowance, type Allowance, type CoachMode } from '@/domain/coach/coachMode';
import { mapLoad, useLazyDocument, type Load } from '@/hooks/useDocuments';
import { useEnvironment } from '@/hooks/useEnvironment';
import { usePlan } from '@/hooks/usePlan';
import { useProfile } from '@/hooks/useProfile';
import { coachSettingsDocument, selectCoachMode } from '@/stores/coach/coachSettings';

export interface CoachStatus {
  mode: CoachMode;
  hasConsent: boolean;
  /** Null for premium, which has no weekly limit. */
  allowance: Allowance | null;
}

export function useCoachStatus(): Load<CoachStatus> {
  const profile = useProfile();
  const isPremium = usePlan() === 'premium';
  const now = useEnvironment((environment) => environment.now);
  return mapLoad(useLazyDocument(coachSettingsDocument), (settings) => ({
    mode: selectCoachMode(settings, profile, now),
    hasConsent: settings.consent !== null,
    allowance: isPremium ? null : computeAllowance(settings.renewalTimes, now),
  }));
}
