import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { palette, space } from '@/constants/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from '../layout/Stack';

export interface Benefit {
  icon: IconName;
  color: string;
  title: string;
  description: string;
}

export function BenefitList({ benefits }: { benefits: Benefit[] }): ReactNode {
  return (
    <Column gap={space.lg}>
      {benefits.map(({ icon, color, title, description }) => (
        <Row key={title} gap={space.md}>
          <IconTile icon={icon} color={color} size={44} />
          <Column gap={0} style={styles.text}>
            <AppText variant="bodyBold">{title}</AppText>
            <AppText variant="detail" color={palette.textSecondary}>
              {description}
            </AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
