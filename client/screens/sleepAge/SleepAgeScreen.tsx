import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Badge } from '@/components/display/Badge';
import { Footnote } from '@/components/display/Headings';
import { Banner } from '@/components/feedback/Banner';
import { LoadPlaceholder } from '@/components/feedback/LoadPlaceholder';
import { Entrance } from '@/components/layout/Entrance';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { PremiumPrompt } from '@/components/premium/PremiumPrompt';
import { palette, radius, space } from '@/constants/theme';
import { describeSleepAge } from '@/domain/insights/sleepAgeText';
import { useSleepAge } from '@/hooks/useInsights';
import { usePlan } from '@/hooks/usePlan';
import { PLAN_LIMITS } from '@shared/plans';

import { AgeScale } from './AgeScale';
import { FactorsCard } from './FactorsCard';
import { LogNightCard } from '../insights/LogNightCard';

function SleepAgeContent(): ReactNode {
  const load = useSleepAge();
  if (load.status !== 'ready') return <LoadPlaceholder load={load} />;
  const result = load.value;
  if (!result) {
    return (
      <LogNightCard
        title="No sleep age yet"
        message="It starts with your first night, and settles as you log more."
      />
    );
  }

  const { comparison, basis, clampNote, bestChange } = describeSleepAge(result);
  const color = result.sleepAge > result.realAge ? palette.action : palette.success;
  return (
    <>
      <Entrance>
        <Surface
          style={styles.hero}
          label={`Sleep age ${result.sleepAge}${result.estimated ? ', estimated' : ''}. ${comparison}`}
        >
          <Column gap={0} isCentered>
            {result.estimated && <Badge label="Estimated" />}
            <AppText variant="display" color={color}>
              {result.sleepAge}
            </AppText>
            <AppText variant="bodyBold" isCentered>
              {comparison}
            </AppText>
          </Column>
          <AgeScale realAge={result.realAge} sleepAge={result.sleepAge} color={color} />
        </Surface>
      </Entrance>
      <Entrance index={1}>
        <FactorsCard factors={result.factors} note={clampNote} />
        <Banner
          tone="info"
          icon="compass"
          title={result.bestChange ? 'What would help most' : 'No factor to work on'}
          message={bestChange}
        />
        <Footnote>{basis}</Footnote>
      </Entrance>
    </>
  );
}

export function SleepAgeScreen(): ReactNode {
  const { hasSleepAge } = PLAN_LIMITS[usePlan()];
  return (
    <Screen header={<NavigationBar title="Sleep age" />} glowColor={palette.coach}>
      {hasSleepAge ? (
        <SleepAgeContent />
      ) : (
        <PremiumPrompt
          title="Sleep age is part of Premium"
          message="See how your sleep compares with people your age."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { gap: space.sm, borderRadius: radius.xxl } });
