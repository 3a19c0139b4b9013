import type { ReactNode } from 'react';

import { TextButton } from '@/components/controls/TextButton';
import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { Row } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { palette } from '@/constants/theme';
import { generateBriefText, type Brief } from '@/domain/brief/brief';
import type { Baseline } from '@/domain/nights/baseline';
import type { Night } from '@/domain/nights/night';
import { useAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useEnvironment';
import { useProfile } from '@/hooks/useProfile';
import { regenerateBrief } from '@/stores/nights/regenerateBrief';

interface BriefCardProps {
  night: Night;
  baseline: Baseline | null;
  storedBrief: Brief | undefined;
}

export function BriefCard({ night, baseline, storedBrief }: BriefCardProps): ReactNode {
  const briefContext = { night, baseline, schedule: useProfile(), formatter: useFormatter() };
  const regeneration = useAction(regenerateBrief, {
    failureNotice: 'The new brief couldn’t be saved.',
  });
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
          On this phone
        </AppText>
      </Row>
      <AppText testID="brief-text" aria-live="polite">
        {storedBrief?.text ?? generateBriefText(briefContext, 0)}
      </AppText>
      <TextButton
        icon="refresh-cw"
        label="Regenerate"
        color={palette.coach}
        onPress={() => regeneration.run(briefContext)}
      />
    </Surface>
  );
}
