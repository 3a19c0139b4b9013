import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radius, space, withAlpha } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';

import { Row } from './Stack';
import { AppText } from '../display/AppText';
import type { IconName } from '../display/Icon';
import { IconTile } from '../display/IconTile';

interface CapsuleHeaderProps {
  icon: IconName;
  title: string;
  /** A small line above the title. */
  caption?: string;
  children?: ReactNode;
}

/** The header of a tab. `children` are its controls. */
export function CapsuleHeader({ icon, title, caption, children }: CapsuleHeaderProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Row gap={space.xs} style={styles.capsule}>
      {!isCompact && <IconTile icon={icon} />}
      <View style={styles.text}>
        {caption && (
          <AppText variant="caption" color={palette.textSecondary}>
            {caption}
          </AppText>
        )}
        <AppText variant="headline" role="heading" maxFontSizeMultiplier={1.2}>
          {title}
        </AppText>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  capsule: {
    minHeight: 62,
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: withAlpha(palette.text, 0.08),
    backgroundColor: withAlpha(palette.text, 0.05),
  },
  text: { flex: 1, marginLeft: space.sm },
});
