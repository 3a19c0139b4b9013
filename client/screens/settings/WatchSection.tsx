import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { SectionHeading } from '@/components/display/Headings';
import { ListRow, type ListRowProps } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { palette } from '@/constants/theme';
import type { Load } from '@/hooks/useDocuments';
import { useWatchReport } from '@/hooks/useWatch';
import type { WatchReport } from '@/stores/watch/watchActions';

type RowContent = Omit<ListRowProps, 'icon'>;

const { watchName, installHint } =
  Platform.OS === 'ios'
    ? { watchName: 'Apple Watch', installHint: 'Add it in the Watch app on this iPhone.' }
    : { watchName: 'Wear OS watch', installHint: 'Get it from the Play Store on your watch.' };

const REPORT_ROWS: Record<WatchReport, RowContent> = {
  connected: {
    color: palette.success,
    title: `${watchName} connected`,
    subtitle: 'See your score and wind down on it.',
  },
  outOfRange: {
    color: palette.stardust,
    title: 'Watch out of range',
    subtitle: 'What you do on it will count once it’s back.',
  },
  appNotInstalled: {
    color: palette.action,
    title: 'Duskwell isn’t on your watch',
    subtitle: installHint,
  },
  phoneAppOutdated: {
    color: palette.stardust,
    title: 'Update Duskwell on this phone',
    subtitle: 'Your watch has a newer version, and is holding your activities until then.',
  },
  noWatch: {
    color: palette.textSecondary,
    title: 'No watch connected',
    subtitle: `Pair your ${watchName} to see your score and wind down from your wrist.`,
  },
  unsupported: {
    color: palette.textSecondary,
    title: 'Watch app unavailable',
    subtitle: 'This version can’t connect to a watch.',
  },
};

function getRowContent(report: Load<WatchReport>): RowContent {
  switch (report.status) {
    case 'ready':
      return REPORT_ROWS[report.value];
    case 'loading':
      return { color: palette.textSecondary, title: 'Looking for your watch…' };
    case 'failed':
      return {
        color: palette.error,
        title: 'Couldn’t check your watch',
        subtitle: 'Tap to try again.',
        onPress: report.retry,
      };
  }
}

export function WatchSection(): ReactNode {
  const report = useWatchReport();
  return (
    <>
      <SectionHeading title="Watch app" />
      <RowGroup>
        <ListRow icon="watch" {...getRowContent(report)} />
      </RowGroup>
    </>
  );
}
