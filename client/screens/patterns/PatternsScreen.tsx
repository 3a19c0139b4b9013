import type { ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/display/AppText';
import { Footnote } from '@/components/display/Headings';
import { LoadPlaceholder } from '@/components/feedback/LoadPlaceholder';
import { Entrance } from '@/components/layout/Entrance';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { palette } from '@/constants/theme';
import { PATTERN_DAY_COUNT } from '@/domain/insights/patterns';
import { usePatterns } from '@/hooks/useInsights';
import type { ScreenProps } from '@/navigation/routes';

import { PatternCard } from './PatternCard';

export function PatternsScreen({ navigation }: ScreenProps<'Patterns'>): ReactNode {
  const load = usePatterns();
  const needsNights =
    load.status === 'ready' && load.value.some(({ status }) => status === 'needsNights');
  const footer = needsNights && (
    <ActionButton label="Check in for today" onPress={() => navigation.navigate('Readiness')} />
  );

  return (
    <Screen header={<NavigationBar title="Patterns" />} footer={footer} glowColor={palette.coach}>
      <AppText variant="detail" color={palette.textSecondary}>
        How each day’s habits go with the score of the night that follows, over the last{' '}
        {PATTERN_DAY_COUNT} days.
      </AppText>
      {load.status === 'ready' ? (
        load.value.map((pattern, index) => (
          <Entrance key={pattern.habit} index={index}>
            <PatternCard pattern={pattern} />
          </Entrance>
        ))
      ) : (
        <LoadPlaceholder load={load} />
      )}
      <Footnote>
        A correlation runs from −1 to +1, and 0 means no link. It shows what goes together, not what
        causes what.
      </Footnote>
    </Screen>
  );
}
