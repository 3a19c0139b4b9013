import { useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import { disableMaintenanceNotice, GiftedChat } from 'react-native-gifted-chat';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/display/AppText';
import { Banner } from '@/components/feedback/Banner';
import { LoadPlaceholder } from '@/components/feedback/LoadPlaceholder';
import { useBottomInset } from '@/components/layout/Screen';
import { palette, sizes, space } from '@/constants/theme';
import type { CoachData } from '@/domain/coach/coachData';
import { suggestQuestions } from '@/domain/coach/suggestions';
import { toCalendarDate } from '@/domain/time/calendarDate';
import { MAX_EXCHANGES_PER_MONTH } from '@/stores/coach/chatHistory';

import { QuestionBubble, ReplyBubble, TypingBubble } from './Bubbles';
import { listChatMessages, USER, type ChatMessage } from './chatMessages';
import { Composer } from './Composer';
import { SuggestionChips, Welcome } from './Suggestions';
import type { ChatHistory } from './useChatHistory';
import type { Sending } from './useSending';

disableMaintenanceNotice();

interface ConversationProps {
  data: CoachData;
  history: ChatHistory;
  sending: Sending;
}

function DayHeading({ instant, data }: { instant: Date | number; data: CoachData }): ReactNode {
  const date = toCalendarDate(new Date(instant));
  return (
    <AppText variant="captionBold" color={palette.textMuted} isCentered style={styles.day}>
      {date === toCalendarDate(data.now) ? 'Today' : data.formatter.formatDate(date)}
    </AppText>
  );
}

function EarlierMessages({ history }: { history: ChatHistory }): ReactNode {
  const { earlierLoad, loadEarlier } = history;
  if (earlierLoad) return <LoadPlaceholder load={earlierLoad} />;
  if (!loadEarlier) return null;
  return (
    <ActionButton label="Show earlier messages" variant="plain" isCompact onPress={loadEarlier} />
  );
}

function HistoryStart({ history }: { history: ChatHistory }): ReactNode {
  return (
    <>
      <EarlierMessages history={history} />
      {history.hasFullMonth && (
        <AppText variant="caption" color={palette.textMuted} isCentered style={styles.day}>
          The chat keeps your latest {MAX_EXCHANGES_PER_MONTH} questions of each month.
        </AppText>
      )}
    </>
  );
}

function SendingState({ sending }: { sending: Sending }): ReactNode {
  if (sending.isPending) return <TypingBubble />;
  if (!sending.hasFailed) return null;
  return (
    <Banner
      tone="error"
      message="That message didn’t save. Check that your phone has free space."
      action={{ label: 'Try again', onPress: sending.retry }}
    />
  );
}

/** Must be a direct child of `Screen`, so that its layout gives its offset in the window. */
export function Conversation({ data, history, sending }: ConversationProps): ReactNode {
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const listHeight = useRef(0);
  const [windowOffset, setWindowOffset] = useState(0);
  const tabBarClearance = useBottomInset() + sizes.tabBar;
  const messages = listChatMessages(history.exchanges, sending, data.now);
  const questions = suggestQuestions(data, history.exchanges);
  // Sleep tips would be out of place under an urgent reply.
  const showsSuggestions = messages.length > 0 && !messages[0]?.content?.question.emergencyKind;

  function sendQuestion(text: string): void {
    sending.sendMessage(text);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  /** The list is inverted, so an exchange that is taller than it would start out of view. */
  function scrollToExchangeStart({ nativeEvent }: LayoutChangeEvent): void {
    const offset = nativeEvent.layout.height - listHeight.current;
    if (listHeight.current > 0 && offset > 0) listRef.current?.scrollToOffset({ offset });
  }

  function renderMessage({ currentMessage }: { currentMessage: ChatMessage }): ReactElement {
    const { _id, text, content } = currentMessage;
    return (
      <View onLayout={_id === messages[0]?._id ? scrollToExchangeStart : undefined}>
        <QuestionBubble text={text} />
        {content && <ReplyBubble content={content} />}
      </View>
    );
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setWindowOffset(nativeEvent.layout.y)}
      style={[styles.conversation, { marginBottom: tabBarClearance }]}
    >
      <GiftedChat<ChatMessage>
        messages={messages}
        user={USER}
        colorScheme="dark"
        isAlignedTop
        isDayAnimationEnabled={false}
        disableKeyboardProvider
        keyboardAvoidingViewProps={{ behavior: 'padding', keyboardVerticalOffset: windowOffset }}
        // The library's type omits the null that every ref starts with.
        messagesContainerRef={listRef as RefObject<FlatList<ChatMessage>>}
        listProps={{
          contentContainerStyle: styles.list,
          onLayout({ nativeEvent }) {
            listHeight.current = nativeEvent.layout.height;
          },
          initialNumToRender: 4,
          windowSize: 7,
          ListFooterComponent: <HistoryStart history={history} />,
          // The list passes this element the style that undoes its inversion.
          ListEmptyComponent: (
            <View style={styles.empty}>
              <Welcome
                questions={questions}
                hasNights={data.nights.length > 0}
                onSelect={sendQuestion}
              />
            </View>
          ),
        }}
        renderMessage={renderMessage}
        renderDay={({ createdAt }) => <DayHeading instant={createdAt} data={data} />}
        renderFooter={() => <SendingState sending={sending} />}
        renderChatFooter={() =>
          showsSuggestions && (
            <SuggestionChips
              questions={questions}
              isDisabled={sending.isPending}
              onSelect={sendQuestion}
            />
          )
        }
        renderInputToolbar={() => <Composer isBusy={sending.isPending} onSend={sendQuestion} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  conversation: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  list: { paddingHorizontal: space.xl },
  empty: { flexGrow: 1, justifyContent: 'center' },
  day: { marginBottom: space.sm },
});
