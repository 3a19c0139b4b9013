import { Fragment, type ReactNode } from 'react';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { showNotice } from '@/components/feedback/notices';
import { Row } from '@/components/layout/Stack';
import { palette, radius, space, withAlpha } from '@/constants/theme';
import type { Exchange } from '@/domain/coach/exchange';
import { splitEmphasis } from '@/domain/coach/reply';
import { useIsCompact } from '@/hooks/useIsCompact';

import { MODE_LABELS } from './coachText';
import { ComparisonCard } from './ComparisonCard';
import { FallbackNotice } from './FallbackNotice';

const HELPLINE_DIRECTORY = 'findahelpline.com';

export type ReplyContent = Pick<Exchange, 'question' | 'reply' | 'mode' | 'fallbackReason'>;

export function QuestionBubble({ text }: { text: string }): ReactNode {
  return (
    <View style={[styles.bubble, styles.question]}>
      <AppText color={palette.onAccent} aria-label={`You: ${text}`} selectable>
        {text}
      </AppText>
    </View>
  );
}

function Paragraph({ text }: { text: string }): ReactNode {
  return (
    <AppText selectable>
      {splitEmphasis(text).map((part, index) =>
        part.isEmphasized ? (
          <AppText key={index} variant="bodyBold">
            {part.text}
          </AppText>
        ) : (
          part.text
        ),
      )}
    </AppText>
  );
}

function openHelplineDirectory(): void {
  Linking.openURL(`https://${HELPLINE_DIRECTORY}`).catch(() =>
    showNotice({ message: `Open ${HELPLINE_DIRECTORY} in a browser.` }),
  );
}

export function ReplyBubble({ content }: { content: ReplyContent }): ReactNode {
  const { question, reply, mode, fallbackReason } = content;
  const { icon, label } = MODE_LABELS[mode];
  const isCompact = useIsCompact();
  const offersHelpline = ['selfHarm', 'overdose'].includes(question.emergencyKind ?? '');
  return (
    <View
      testID="coach-reply"
      style={[
        styles.bubble,
        styles.coach,
        { width: isCompact ? '100%' : '90%' },
        question.emergencyKind && styles.urgent,
      ]}
    >
      {fallbackReason && <FallbackNotice reason={fallbackReason} />}
      {reply.paragraphs.map((paragraph, index) => (
        <Fragment key={index}>
          <Paragraph text={paragraph} />
          {index === 0 && reply.comparison.length > 0 && <ComparisonCard rows={reply.comparison} />}
        </Fragment>
      ))}
      {offersHelpline && (
        <ActionButton
          label="Find a helpline"
          icon="life-buoy"
          variant="secondary"
          isCompact
          onPress={openHelplineDirectory}
        />
      )}
      {!fallbackReason && (
        <Row gap={6}>
          <Icon name={icon} size={12} color={palette.textMuted} />
          <AppText variant="caption" color={palette.textMuted}>
            {label}
          </AppText>
        </Row>
      )}
    </View>
  );
}

export function TypingBubble(): ReactNode {
  return (
    <Row style={[styles.bubble, styles.coach]} accessible aria-label="The coach is writing">
      <ActivityIndicator size="small" color={palette.coach} aria-hidden />
      <AppText variant="detail" color={palette.textSecondary}>
        Looking at your nights…
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: space.sm,
    marginBottom: space.md,
    paddingHorizontal: space.md + 2,
    paddingVertical: space.sm + 2,
    borderRadius: radius.lg,
  },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    borderBottomRightRadius: space.xs,
    backgroundColor: palette.action,
  },
  coach: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.xs,
    borderWidth: 1,
    borderColor: withAlpha(palette.coach, 0.22),
    backgroundColor: withAlpha(palette.coach, 0.1),
  },
  urgent: {
    borderColor: withAlpha(palette.stardust, 0.4),
    backgroundColor: withAlpha(palette.stardust, 0.07),
  },
});
