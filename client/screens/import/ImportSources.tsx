import type { ReactNode } from 'react';

import { Footnote, PageHeading } from '@/components/display/Headings';
import { ListRow, type ListRowProps } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { palette } from '@/constants/theme';

const BRAND_NOTES: ListRowProps[] = [
  {
    icon: 'circle',
    color: palette.coach,
    title: 'Oura',
    subtitle: 'Export your data from your Oura account on the web. Choose the trends or sleep CSV.',
  },
  {
    icon: 'activity',
    title: 'WHOOP',
    subtitle: 'More › App Settings › Data Export. Choose sleeps.csv and physiological_cycles.csv.',
  },
  {
    icon: 'watch',
    color: palette.success,
    title: 'Fitbit',
    subtitle: 'Export Fitbit in Google Takeout. Choose every JSON file that starts with “sleep-”.',
  },
  {
    icon: 'compass',
    color: palette.coach,
    title: 'Garmin',
    subtitle: 'Garmin account › Data Management › Export. Choose the sleepData files.',
  },
  {
    icon: 'heart',
    title: 'Withings',
    subtitle: 'Profile › Settings › Export all health data. Choose sleep.csv.',
  },
  {
    icon: 'clock',
    color: palette.success,
    title: 'Sleep Cycle',
    subtitle: 'Export your data from the app’s profile settings. Choose the CSV.',
  },
  {
    icon: 'moon',
    color: palette.stardust,
    title: 'Duskwell',
    subtitle: 'Any CSV that you exported from History.',
  },
];

/** Says where each brand's export file is. */
export function ImportSources(): ReactNode {
  return (
    <>
      <PageHeading
        title="Bring your history"
        subtitle="Choose one or more export files, unzipped. You’ll see a preview first."
      />
      <RowGroup>
        {BRAND_NOTES.map((note) => (
          <ListRow key={note.title} {...note} />
        ))}
      </RowGroup>
      <Footnote>
        Files are read on this phone and are not uploaded. For Apple Watch, Samsung or AutoSleep,
        choose a wearable as your data source instead.
      </Footnote>
    </>
  );
}
