import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DivergingBar } from '@/components/charts/DivergingBar';
import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { LoadPlaceholder } from '@/components/feedback/LoadPlaceholder';
import { Row } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { palette, withAlpha } from '@/constants/theme';
import { MIN_PATTERN_NIGHT_COUNT, type Pattern } from '@/domain/insights/patterns';
import { describePattern, formatCorrelation } from '@/domain/insights/patternText';
import { usePatterns } from '@/hooks/useInsights';

import { getPatternColor } from '../patterns/patternColor';

const TITLE = 'What goes with your score';
const EARLY_HINT_ALPHA = 0.5;

function PatternRow({ pattern }: { pattern: Pattern }): ReactNode {
  const { name, label } = describePattern(pattern);
  const isReady = pattern.status === 'ready';
  return (
    <Row>
      <AppText variant="detail" style={styles.name}>
        {name}
      </AppText>
      <View style={styles.bar}>
        {isReady ? (
          <DivergingBar
            fraction={pattern.correlation ?? 0}
            color={withAlpha(getPatternColor(pattern), pattern.isEarlyHint ? EARLY_HINT_ALPHA : 1)}
          />
        ) : (
          <AppText variant="caption" color={palette.textMuted}>
            {label}
          </AppText>
        )}
      </View>
      <AppText variant="detail" color={palette.textSecondary} style={styles.value}>
        {isReady ? formatCorrelation(pattern) : `${pattern.nightCount}/${MIN_PATTERN_NIGHT_COUNT}`}
      </AppText>
    </Row>
  );
}

export function PatternsPreview(): ReactNode {
  const navigation = useNavigation();
  const load = usePatterns();
  if (load.status !== 'ready') return <LoadPlaceholder load={load} />;

  const summaries = load.value.map(describePattern).map(({ name, label }) => `${name}: ${label}`);
  return (
    <Surface
      label={`Patterns. ${TITLE}. ${summaries.join('. ')}`}
      onPress={() => navigation.navigate('Patterns')}
    >
      <Row isSpread>
        <AppText variant="bodyBold">{TITLE}</AppText>
        <Icon name="chevron-right" color={palette.textMuted} />
      </Row>
      {load.value.map((pattern) => (
        <PatternRow key={pattern.habit} pattern={pattern} />
      ))}
      {load.value.some((pattern) => pattern.status === 'ready' && pattern.isEarlyHint) && (
        <AppText variant="caption" color={palette.textMuted}>
          A faint bar is an early hint, which could still be chance.
        </AppText>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  name: { flex: 3, minWidth: 84 },
  bar: { flex: 6 },
  value: { flex: 2, minWidth: 60, textAlign: 'right' },
});
