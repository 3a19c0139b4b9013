import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { TextButton } from '@/components/controls/TextButton';
import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { Row } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { palette } from '@/constants/theme';
import { generateBriefText, isNewlySaved, type Brief } from '@/domain/brief/brief';
import type { Baseline } from '@/domain/nights/baseline';
import type { Night } from '@/domain/nights/night';
import { useAction } from '@/hooks/useAction';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';
import { useEnvironment, useFormatter } from '@/hooks/useEnvironment';
import { useProfile } from '@/hooks/useProfile';
import { regenerateBrief, upgradeBrief } from '@/stores/nights/regenerateBrief';

import { describeAllowance, MODE_LABELS } from '../coach/coachText';
import { FallbackNotice } from '../coach/FallbackNotice';
import { useCoachStatus } from '../coach/useCoachStatus';

const ACTION_OPTIONS = { failureNotice: 'The new brief couldn’t be saved.' };

interface BriefCardProps {
  night: Night;
  baseline: Baseline | null;
  storedBrief: Brief | undefined;
}

export function BriefCard({ night, baseline, storedBrief }: BriefCardProps): ReactNode {
  const formatter = useFormatter();
  const briefContext = { night, baseline, schedule: useProfile(), formatter };
  const regeneration = useAction(regenerateBrief, ACTION_OPTIONS);
  const upgrade = useAction(upgradeBrief, ACTION_OPTIONS);
  const load = useCoachStatus();
  const cloudStatus = load.status === 'ready' && load.value.mode === 'cloud' ? load.value : null;
  const allowance = cloudStatus?.allowance;
  const isNew = useEnvironment(({ now }) => isNewlySaved(night, now));
  const isWaiting = cloudStatus !== null && (regeneration.isPending || upgrade.isPending);

  useChangeAnnouncement(storedBrief?.text);

  // A free user spends the allowance only by asking.
  const shouldUpgrade = cloudStatus !== null && !allowance && isNew && !storedBrief;
  const startUpgrade = useEffectEvent(() => upgrade.run(briefContext));
  useEffect(() => {
    if (shouldUpgrade) startUpgrade();
  }, [shouldUpgrade]);

  return (
    <Surface accent={palette.coach}>
      <Row isSpread>
        <Row gap={6}>
          <Icon name="sparkle" size={12} color={palette.coach} />
          <AppText variant="overline" color={palette.coach} role="heading">
            Your brief
          </AppText>
        </Row>
        <AppText variant="caption" color={palette.textSecondary}>
          {MODE_LABELS[storedBrief?.mode ?? 'device'].label}
        </AppText>
      </Row>
      <AppText testID="brief-text">
        {storedBrief?.text ?? generateBriefText(briefContext, 0)}
      </AppText>
      {storedBrief?.fallbackReason && !isWaiting && (
        <FallbackNotice reason={storedBrief.fallbackReason} />
      )}
      {isWaiting ? (
        <Row>
          <ActivityIndicator size="small" color={palette.coach} aria-hidden />
          <AppText variant="detail" color={palette.textSecondary}>
            Asking the cloud coach…
          </AppText>
        </Row>
      ) : (
        <Row isSpread>
          <TextButton
            icon="refresh-cw"
            label="Regenerate"
            color={palette.coach}
            onPress={() => regeneration.run(briefContext)}
          />
          {allowance && (
            <AppText variant="caption" color={palette.textSecondary}>
              {describeAllowance(allowance, formatter)}
            </AppText>
          )}
        </Row>
      )}
    </Surface>
  );
}
