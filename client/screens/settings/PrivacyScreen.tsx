import type { ReactNode } from 'react';

import { BenefitList, type Benefit } from '@/components/display/BenefitList';
import { Footnote, PageHeading, SectionHeading } from '@/components/display/Headings';
import { Entrance } from '@/components/layout/Entrance';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { Surface } from '@/components/layout/Surface';
import { palette } from '@/constants/theme';

// Keep these lists in step with docs/privacy.md.
const LOCAL_DATA: Benefit[] = [
  {
    icon: 'moon',
    color: palette.success,
    title: 'Your nights and profile',
    description: 'Your birth year, check-ins, journal and rewards too.',
  },
  {
    icon: 'heart',
    color: palette.success,
    title: 'Health data',
    description:
      'If you allow it, Duskwell reads sleep, heart rate and blood oxygen to score your nights. It writes nothing back.',
  },
  {
    icon: 'edit-3',
    color: palette.success,
    title: 'What you type to the coach',
    description: 'Your words are never sent, in either mode.',
  },
];

const SHARED_DATA: Benefit[] = [
  {
    icon: 'users',
    color: palette.action,
    title: 'When you battle',
    description:
      'Your email, nickname, time zone and one score a night go to our server. Your friend sees all but the email.',
  },
  {
    icon: 'cloud',
    color: palette.coach,
    title: 'When you use the cloud coach',
    description:
      'Your question’s topic and the numbers of your last 14 nights and check-ins go to Google Gemini, without names or dates. Our server counts replies by a random ID.',
  },
  {
    icon: 'star',
    color: palette.stardust,
    title: 'When you use Premium online',
    description: 'Your receipt goes to our server, to lift the battle and coach limits.',
  },
  {
    icon: 'share',
    color: palette.textSecondary,
    title: 'When you export or share',
    description: 'The file or picture goes only where you send it.',
  },
];

export function PrivacyScreen(): ReactNode {
  return (
    <Screen header={<NavigationBar title="Privacy" />} glowColor={palette.success}>
      <Entrance>
        <PageHeading title="Private by default" subtitle="No ads, no analytics, no tracking." />
        <SectionHeading title="Kept on your phone" />
        <Surface>
          <BenefitList benefits={LOCAL_DATA} />
        </Surface>
        <SectionHeading title="Sent only when you choose" />
        <Surface>
          <BenefitList benefits={SHARED_DATA} />
        </Surface>
        <Footnote>
          A paired watch gets last night’s score and your ring, on Wear OS sometimes by way of
          Google. Your phone’s own backup can include Duskwell’s data. “Delete my data” in Settings
          removes it from this phone and our server.
        </Footnote>
      </Entrance>
    </Screen>
  );
}
