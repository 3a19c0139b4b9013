import { useState, type ReactNode } from 'react';

import { showNotice } from '@/components/feedback/notices';
import { ADULT_AGE, isAdult, type CoachMode } from '@/domain/coach/coachMode';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useToday } from '@/hooks/useEnvironment';
import { useProfile } from '@/hooks/useProfile';
import { setCoachMode } from '@/stores/coach/coachSettings';

import { CloudConsentSheet } from './CloudConsentSheet';

interface ModeSwitch {
  selectMode: (mode: CoachMode) => void;
  /** Why cloud mode cannot be turned on, or null when it can. */
  cloudRestriction: string | null;
  /** The caller must render this. */
  consentSheet: ReactNode;
}

function useCloudRestriction(): string | null {
  const isUserAdult = isAdult(useProfile(), useToday());
  const hasServer = useAppContext().services.backend.functionsUrl !== null;
  if (!isUserAdult) return `The cloud coach is for ages ${ADULT_AGE} and up.`;
  return hasServer ? null : 'The cloud coach isn’t available in this version.';
}

/** Changes the coach mode, and asks for consent before the first change to cloud mode. */
export function useModeSwitch(hasConsent: boolean): ModeSwitch {
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const cloudRestriction = useCloudRestriction();
  const change = useAction(setCoachMode, { failureNotice: 'That setting didn’t save.' });

  function selectMode(mode: CoachMode): void {
    if (mode === 'cloud' && cloudRestriction) {
      showNotice({ message: `${cloudRestriction} The coach on your phone has no limits.` });
    } else if (mode === 'cloud' && !hasConsent) {
      setIsAskingConsent(true);
    } else {
      change.run(mode);
    }
  }

  const consentSheet = isAskingConsent && (
    <CloudConsentSheet onClose={() => setIsAskingConsent(false)} />
  );
  return { selectMode, cloudRestriction, consentSheet };
}
