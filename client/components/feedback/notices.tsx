import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import FlashMessage, { hideMessage, showMessage } from 'react-native-flash-message';

import { palette, radius, sizes, space } from '@/constants/theme';

import { IconButton } from '../controls/IconButton';
import { TextButton } from '../controls/TextButton';
import { AppText } from '../display/AppText';
import { Entrance } from '../layout/Entrance';
import { useBottomInset } from '../layout/Screen';
import { Column } from '../layout/Stack';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 10_000;

interface Notice {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Shows a transient message above the tab bar, in place of the current one. */
export function showNotice(notice: Notice): void {
  AccessibilityInfo.announceForAccessibility(notice.message);
  showMessage({ ...notice, duration: notice.action ? DURATION_WITH_ACTION_MS : DURATION_MS });
}

function NoticeCard({ message: { message, action } }: { message: Notice }): ReactNode {
  return (
    <Entrance style={styles.card}>
      <AppText variant="detail" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Column>
          <TextButton
            label={action.label}
            onPress={() => {
              hideMessage();
              action.onPress();
            }}
          />
        </Column>
      )}
      <IconButton icon="x" label="Dismiss" isPlain onPress={() => hideMessage()} />
    </Entrance>
  );
}

export function NoticeHost(): ReactNode {
  const bottom = useBottomInset() + sizes.tabBar + space.md;
  return (
    <FlashMessage
      position={{ bottom, left: space.lg, right: space.lg }}
      // The end of a fade-out would also remove a notice that appeared during it.
      animated={false}
      hideOnPress={false}
      MessageComponent={NoticeCard}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.borderStrong,
    backgroundColor: palette.border,
    boxShadow: `0 8px 24px ${palette.scrim}`,
  },
  message: { flex: 1, paddingVertical: space.sm },
});
