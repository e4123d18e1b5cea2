import { toLocalDate, type ChatMessage, type LocalDate } from '@macrocycle/core';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Column, Text } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/i18n/useFormatter';
import { useCurrentTime } from '@/queries/currentTime';

import { MessageBubble } from './MessageBubble';
import { TypingIndicator } from './TypingIndicator';

function getMessageDate({ createdAt }: ChatMessage): LocalDate {
  return toLocalDate(new Date(createdAt));
}

function DateSeparator({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isToday = date === toLocalDate(useCurrentTime());
  return (
    <Text variant="overline" color="textMuted" align="center">
      {isToday ? t('assistant.today') : formatDate(date, 'full')}
    </Text>
  );
}

interface MessageListProps {
  /** The newest first. */
  messages: ChatMessage[];
  canRetry: boolean;
  onRetry: (message: ChatMessage) => void;
  onOldestReached: () => void;
}

/** An inverted list, which keeps the newest message in view when the keyboard resizes it. */
export function MessageList({
  messages,
  canRetry,
  onRetry,
  onOldestReached,
}: MessageListProps): ReactNode {
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const isAwaitingAnswer = messages[0]?.status === 'sending';

  useEffect(() => {
    if (isAwaitingAnswer) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isAwaitingAnswer]);

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      renderItem={({ item: message, index }) => {
        const date = getMessageDate(message);
        const previousMessage = messages[index + 1];
        const isFirstOfDate = !previousMessage || getMessageDate(previousMessage) !== date;
        return (
          <Column gap={SPACING.cardGap} style={styles.item}>
            {isFirstOfDate && <DateSeparator date={date} />}
            <MessageBubble message={message} canRetry={canRetry} onRetry={onRetry} />
          </Column>
        );
      }}
      ListHeaderComponent={isAwaitingAnswer ? <TypingIndicator /> : null}
      onEndReached={onOldestReached}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // In an inverted list, flex-end aligns a short conversation to the top.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SPACING.screen },
  item: { paddingTop: SPACING.cardGap },
});
