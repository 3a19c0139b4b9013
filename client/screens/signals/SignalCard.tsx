import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '@/components/controls/TextButton';
import { AppText } from '@/components/display/AppText';
import { Badge } from '@/components/display/Badge';
import type { IconName } from '@/components/display/Icon';
import { IconTile } from '@/components/display/IconTile';
import { ListRow } from '@/components/layout/ListRow';
import { Column, Row } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { palette, radius, space } from '@/constants/theme';
import type { HealthSignal, SignalKind } from '@/domain/insights/signals';
import { describeSignal, groupSignalDates } from '@/domain/insights/signalText';
import { useAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useEnvironment';
import { setSignalDismissed } from '@/stores/insights/signals';

export const SIGNAL_ICONS: Record<SignalKind, IconName> = {
  apnea: 'wind',
  lowOxygen: 'droplet',
  highHr: 'heart',
};

export function SignalCard({ signal }: { signal: HealthSignal }): ReactNode {
  const { title, finding, advice } = describeSignal(signal);
  const { formatMonth, formatDate } = useFormatter();
  const dismissal = useAction(setSignalDismissed, {
    failureNotice: 'The signal couldn’t be dismissed.',
  });
  return (
    <Surface>
      <Row gap={space.md}>
        <IconTile icon={SIGNAL_ICONS[signal.kind]} color={palette.stardust} />
        <AppText variant="headline" role="heading">
          {title}
        </AppText>
      </Row>
      {signal.estimated && (
        <Row>
          <Badge label="Estimated" color={palette.stardust} />
        </Row>
      )}
      <AppText>{finding}</AppText>
      {groupSignalDates(signal).map(({ month, dates }) => (
        <Column key={month} accessible gap={space.sm} style={styles.month}>
          <AppText variant="overline" color={palette.textSecondary}>
            {formatMonth(month)}
          </AppText>
          <Row gap={6} style={styles.dates}>
            {dates.map((date) => (
              <Badge key={date} label={formatDate(date)} color={palette.text} />
            ))}
          </Row>
        </Column>
      ))}
      <AppText variant="detail" color={palette.textSecondary}>
        {advice}
      </AppText>
      <TextButton
        icon="eye-off"
        label="Dismiss signal"
        onPress={() => dismissal.run(signal, true)}
      />
    </Surface>
  );
}

export function DismissedSignalRow({ signal }: { signal: HealthSignal }): ReactNode {
  const restoration = useAction(setSignalDismissed, {
    failureNotice: 'The signal couldn’t be shown again.',
  });
  return (
    <ListRow
      icon={SIGNAL_ICONS[signal.kind]}
      color={palette.textSecondary}
      title={describeSignal(signal).title}
      subtitle="It returns if another night shows it."
      accessory={
        <Column>
          <TextButton label="Show" onPress={() => restoration.run(signal, false)} />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  month: { padding: space.md, borderRadius: radius.md, backgroundColor: palette.inset },
  dates: { flexWrap: 'wrap' },
});
