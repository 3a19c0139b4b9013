import { useState, type ReactNode } from 'react';

import { SwitchRow } from '@/components/controls/SwitchRow';
import { SectionHeading } from '@/components/display/Headings';
import { LoadPlaceholder } from '@/components/feedback/LoadPlaceholder';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { Sheet } from '@/components/layout/Sheet';
import { palette } from '@/constants/theme';
import { useFormatter } from '@/hooks/useEnvironment';

import { describeAllowance } from '../coach/coachText';
import { PayloadDisclosure } from '../coach/PayloadDisclosure';
import { useCoachStatus, type CoachStatus } from '../coach/useCoachStatus';
import { useModeSwitch } from '../coach/useModeSwitch';

const DISCLOSURE_TITLE = 'What cloud mode sends';

function CoachRows({
  status: { mode, hasConsent, allowance },
}: {
  status: CoachStatus;
}): ReactNode {
  const { selectMode, cloudRestriction, consentSheet } = useModeSwitch(hasConsent);
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);
  const formatter = useFormatter();

  if (cloudRestriction && mode === 'device') {
    return (
      <RowGroup>
        <ListRow
          icon="lock"
          color={palette.coach}
          title="On this phone"
          subtitle={cloudRestriction}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="cloud"
          color={palette.coach}
          title="Cloud coach"
          subtitle={
            mode === 'cloud'
              ? describeAllowance(allowance, formatter)
              : 'Off. Replies are written on this phone.'
          }
          isOn={mode === 'cloud'}
          onChange={(isOn) => selectMode(isOn ? 'cloud' : 'device')}
        />
        <ListRow
          icon="shield"
          color={palette.success}
          title={DISCLOSURE_TITLE}
          onPress={() => setIsDisclosureOpen(true)}
        />
      </RowGroup>
      {consentSheet}
      {isDisclosureOpen && (
        <Sheet title={DISCLOSURE_TITLE} onClose={() => setIsDisclosureOpen(false)}>
          <PayloadDisclosure />
        </Sheet>
      )}
    </>
  );
}

export function CoachSection(): ReactNode {
  const load = useCoachStatus();
  return (
    <>
      <SectionHeading title="AI coach" />
      {load.status === 'ready' ? (
        <CoachRows status={load.value} />
      ) : (
        <LoadPlaceholder load={load} />
      )}
    </>
  );
}
