import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radius } from '@/constants/theme';

import { AppText } from './AppText';
import { Row } from '../layout/Stack';

export function LegendItem({ label, color }: { label: string; color: string }): ReactNode {
  return (
    <Row gap={6}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <AppText variant="caption" color={palette.textSecondary}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: radius.pill } });
