import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radius, space, withAlpha } from '@/constants/theme';
import { formatCompactDuration, formatDuration } from '@/domain/format/duration';
import { getSleepMinutes, type Night } from '@/domain/nights/night';
import { rateNight } from '@/domain/nights/rating';
import { useFormatter } from '@/hooks/useEnvironment';

import { formatSleepPeriod, RATING_STYLES } from './nightText';
import { StageStrip } from './StageStrip';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Column, Row } from '../layout/Stack';

interface NightRowProps {
  night: Night;
  onPress?: () => void;
  accessory?: ReactNode;
}

/** One night in a list. It belongs inside a `RowGroup`. */
export function NightRow({ night, onPress, accessory }: NightRowProps): ReactNode {
  const formatter = useFormatter();
  const rating = RATING_STYLES[rateNight(night)];
  const dateText = formatter.formatDate(night.date);
  const sleepMin = getSleepMinutes(night);
  const label = `${dateText}, score ${night.score}, ${rating.label}, ${formatDuration(sleepMin)} asleep`;

  const content = (
    <>
      <View style={[styles.score, { backgroundColor: withAlpha(rating.color, 0.14) }]}>
        <AppText variant="bodyBold" color={rating.color} maxFontSizeMultiplier={1.1}>
          {night.score}
        </AppText>
      </View>
      <Column gap={2} style={styles.text}>
        <Row isSpread>
          <AppText variant="bodyBold">{dateText}</AppText>
          <AppText variant="detailBold">{formatCompactDuration(sleepMin)}</AppText>
        </Row>
        <Row isSpread>
          <AppText variant="caption" color={palette.textSecondary}>
            {formatSleepPeriod(night, formatter)}
          </AppText>
          <View style={styles.strip}>
            <StageStrip stages={night} />
          </View>
        </Row>
      </Column>
    </>
  );

  return (
    <Row gap={0} style={accessory ? styles.rowWithAccessory : styles.row}>
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={styles.main}>
          {content}
        </View>
      )}
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: space.lg },
  rowWithAccessory: { paddingRight: 0 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingLeft: space.lg,
  },
  score: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
  text: { flex: 1 },
  strip: { width: '35%' },
});
