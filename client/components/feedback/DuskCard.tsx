import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { palette, radius, space } from '@/constants/theme';

import { AppText } from '../display/AppText';
import { DuskScene } from '../graphics/DuskScene';
import { Column } from '../layout/Stack';
import { Surface } from '../layout/Surface';

interface DuskCardProps {
  title: string;
  message: string;
  /** The next step, usually one button. */
  children?: ReactNode;
}

/** The illustrated card of an empty or failed state. */
export function DuskCard({ title, message, children }: DuskCardProps): ReactNode {
  return (
    <Surface style={styles.card}>
      <DuskScene height={180} groundColor={palette.card} />
      <Column gap={space.lg} style={styles.body}>
        <Column gap={space.xs}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText color={palette.textSecondary}>{message}</AppText>
        </Column>
        {children}
      </Column>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, borderRadius: radius.xxl, overflow: 'hidden' },
  body: { padding: space.lg + space.xs, paddingTop: space.sm },
});
