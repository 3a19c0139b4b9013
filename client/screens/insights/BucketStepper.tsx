import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Touchable } from '@/components/controls/Touchable';
import { AppText } from '@/components/display/AppText';
import { Row } from '@/components/layout/Stack';
import { palette, radius, sizes, space } from '@/constants/theme';
import type { Trends } from '@/domain/insights/trends';
import { describeBucket, formatBucketName } from '@/domain/insights/trendText';
import { useFormatter } from '@/hooks/useEnvironment';

interface BucketStepperProps {
  trends: Trends;
  index: number;
  onChange: (index: number) => void;
}

/** Describes the selected bar, steps over gaps to its neighbours, and opens a selected night. */
export function BucketStepper({ trends, index, onChange }: BucketStepperProps): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { spans } = trends.schedule;
  const bucket = trends.buckets[index];
  if (!bucket) return null;

  const previousIndex = spans.findLastIndex((span, spanIndex) => span && spanIndex < index);
  const nextIndex = spans.findIndex((span, spanIndex) => span && spanIndex > index);
  const unit = trends.period === 'year' ? 'month' : 'night';
  const canOpen = unit === 'night' && bucket.nightIds.length > 0;
  const name = formatBucketName(trends, bucket, formatter);
  const description = describeBucket(trends, index, formatter);
  const content = (
    <>
      <AppText variant="detailBold" color={canOpen ? palette.action : palette.text} isCentered>
        {canOpen ? `Open ${name}` : name}
      </AppText>
      <AppText variant="caption" color={palette.textSecondary} isCentered>
        {description}
      </AppText>
    </>
  );

  return (
    <Row gap={0} style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${unit}`}
        isPlain
        isDisabled={previousIndex < 0}
        onPress={() => onChange(previousIndex)}
      />
      {canOpen ? (
        <Touchable
          aria-label={`Open ${name}, ${description}`}
          onPress={() => navigation.navigate('MorningReview', { date: bucket.startDate })}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      <IconButton
        icon="chevron-right"
        label={`Next ${unit}`}
        isPlain
        isDisabled={nextIndex < 0}
        onPress={() => onChange(nextIndex)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: radius.md, backgroundColor: palette.inset },
  content: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingVertical: space.sm,
  },
});
