import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { palette, radius, space } from '@/constants/theme';

import { TextButton } from '../controls/TextButton';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { Column } from '../layout/Stack';
import { Surface } from '../layout/Surface';

const TONES = {
  info: { color: palette.coach, icon: 'info' },
  success: { color: palette.success, icon: 'check-circle' },
  warning: { color: palette.stardust, icon: 'alert-triangle' },
  error: { color: palette.error, icon: 'alert-circle' },
} as const;

interface BannerProps {
  tone: keyof typeof TONES;
  message: string;
  title?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A message that stays on the screen for as long as it applies. */
export function Banner({ tone, message, title, icon, action }: BannerProps): ReactNode {
  const { color, icon: toneIcon } = TONES[tone];
  useEffect(() => {
    if (tone === 'error') AccessibilityInfo.announceForAccessibility(message);
  }, [tone, message]);
  return (
    <Surface accent={color} style={styles.banner}>
      <Icon name={icon ?? toneIcon} color={color} />
      <Column gap={space.sm} style={styles.text}>
        <Column gap={2}>
          {title && <AppText variant="detailBold">{title}</AppText>}
          <AppText variant="detail" color={title ? palette.textSecondary : palette.text}>
            {message}
          </AppText>
        </Column>
        {action && <TextButton label={action.label} color={color} onPress={action.onPress} />}
      </Column>
    </Surface>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', padding: space.md, borderRadius: radius.lg },
  text: { flex: 1 },
});
