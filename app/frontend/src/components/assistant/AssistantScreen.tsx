import type { Receipt } from '@macrocycle/core';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, QueryContent, Screen } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useChatMessages, usePendingQuestionId, useRemainingMessageCount } from '@/queries/chat';
import { useActiveEntitlement } from '@/queries/entitlement';

import { ChatHeader } from './ChatHeader';
import { Composer } from './Composer';
import { EmptyConversation } from './EmptyConversation';
import { MedicalNote } from './MedicalNote';
import { MessageList } from './MessageList';
import { StarterChips, StarterList } from './StarterQuestions';
import { useQuestionSender } from './useQuestionSender';

function Chat({ receipt }: { receipt: Receipt }): ReactNode {
  const insets = useSafeAreaInsets();
  const messagesQuery = useChatMessages();
  const remainingCount = useRemainingMessageCount();
  const pendingQuestionId = usePendingQuestionId();
  const { askQuestion, retryQuestion } = useQuestionSender(receipt);

  const hasMessages = Boolean(messagesQuery.data?.length);
  const canSend = Boolean(remainingCount) && pendingQuestionId === undefined;

  function loadOlderMessages(): void {
    if (messagesQuery.hasNextPage) void messagesQuery.fetchNextPage({ cancelRefetch: false });
  }

  // A Screen footer would slide over the newest message, so the whole screen shrinks instead.
  // The offset cancels the bottom safe area, which the keyboard covers.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Screen
        isScrollable={false}
        header={<ChatHeader remainingCount={remainingCount} hasMessages={hasMessages} />}
      >
        <MedicalNote />
        <Column fill style={!messagesQuery.data && styles.placeholder}>
          <QueryContent query={messagesQuery}>
            {(messages) =>
              hasMessages ? (
                <MessageList
                  messages={messages}
                  canRetry={canSend}
                  onRetry={retryQuestion}
                  onOldestReached={loadOlderMessages}
                />
              ) : (
                <EmptyConversation>
                  {canSend && <StarterList onAsk={askQuestion} />}
                </EmptyConversation>
              )
            }
          </QueryContent>
        </Column>
        {hasMessages && canSend && <StarterChips onAsk={askQuestion} />}
        <Composer canSend={canSend} isLimitReached={remainingCount === 0} onSend={askQuestion} />
      </Screen>
    </KeyboardAvoidingView>
  );
}

export function AssistantScreen(): ReactNode {
  const entitlement = useActiveEntitlement();
  if (!entitlement) return <Redirect href="/paywall?next=/assistant" />;
  return <Chat receipt={entitlement.receipt} />;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  placeholder: { paddingHorizontal: SPACING.screen },
});
