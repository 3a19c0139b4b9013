import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { palette, radius, space } from '@/constants/theme';

import { AppText } from '../display/AppText';
import { DuskScene } from '../graphics/DuskScene';
import { Column } from '../layout/Stack';
import { Surface } from '../layout/Surface';

interface DuskCardProps {
  title: string;
  message?: string;
  sceneHeight?: number;
  /** The next step, usually one button. */
  children?: ReactNode;
}

/** A card under the dusk illustration, for an invitation or an empty or failed state. */
export function DuskCard({
  title,
  message,
  sceneHeight = 180,
  children,
}: DuskCardProps): ReactNode {
  return (
    <Surface style={styles.card}>
      <DuskScene height={sceneHeight} groundColor={palette.card} />
      <Column gap={space.lg} style={styles.body}>
        <Column gap={space.xs}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {message && <AppText color={palette.textSecondary}>{message}</AppText>}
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
