import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SectionHeading } from '@/components/display/Headings';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { palette } from '@/constants/theme';
import { useFormatter } from '@/hooks/useEnvironment';
import { useProfile } from '@/hooks/useProfile';

import { SEX_CHOICES } from '../profile/AboutYouFields';

export function ProfileSection(): ReactNode {
  const navigation = useNavigation();
  const { birthYear, sex, bedtimeTarget, wakeTarget } = useProfile();
  const { formatTime } = useFormatter();
  const sexLabel = sex && SEX_CHOICES.find(({ value }) => value === sex)?.label;
  return (
    <>
      <SectionHeading title="Profile" />
      <RowGroup>
        <ListRow
          icon="user"
          color={palette.coach}
          title="About you"
          subtitle={[`Born ${birthYear}`, sexLabel].filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('EditProfile', { section: 'about' })}
        />
        <ListRow
          icon="moon"
          title="Usual night"
          subtitle={`${formatTime(bedtimeTarget)} – ${formatTime(wakeTarget)}`}
          onPress={() => navigation.navigate('EditProfile', { section: 'schedule' })}
        />
      </RowGroup>
    </>
  );
}
