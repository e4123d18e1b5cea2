import {
  countRemainingMessages,
  incrementMessageUsage,
  messageUsageSchema,
  type ChatMessage,
  type MessageUsage,
  type Receipt,
} from '@macrocycle/core';
import {
  useInfiniteQuery,
  useMutation,
  useMutationState,
  useQueryClient,
  type MutateOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import noop from 'lodash/noop';

import { runAction } from '@/actions/action';
import { markQuestionFailed, saveAnswer, saveQuestion, type Question } from '@/actions/chat';
import { CHAT_PAGE_SIZE, deleteChatMessages, readChatPage } from '@/db/chatMessages';
import { useServices } from '@/services/services';

import { useCurrentTime } from './currentTime';
import { DATABASE_KEY, useActionMutation, type ActionMutation } from './database';
import { useSecureItemQuery, useUpdateSecureItem, type SecureItem } from './secureStorage';

const MESSAGES_FILTER = { queryKey: [DATABASE_KEY, 'chatMessages'] };
const SEND_FILTER = { mutationKey: ['sendQuestion'] };

/** Not in the database, so that deleting the conversation or all data does not reset it. */
const USAGE_ITEM: SecureItem<MessageUsage> = { key: 'messageUsage', schema: messageUsageSchema };

interface SendRequest {
  question: Question;
  receipt: Receipt;
  /** Called once `question` is stored, before it is sent. */
  onSaved?: () => void;
}

/** Returns the id of the question that awaits its answer, even if another screen instance sent it. */
export function usePendingQuestionId(): string | undefined {
  const [questionId] = useMutationState({
    filters: { ...SEND_FILTER, status: 'pending' },
    select: ({ state }) => (state.variables as SendRequest).question.id,
  });
  return questionId;
}

/** Returns the loaded pages as one list, the newest message first. */
export function useChatMessages(): UseInfiniteQueryResult<ChatMessage[]> {
  const { database } = useServices();
  const pendingQuestionId = usePendingQuestionId();

  /** A message that is `sending` without a pending request was interrupted by an app exit. */
  function resolveStatus(message: ChatMessage): ChatMessage {
    const isInterrupted = message.status === 'sending' && message.id !== pendingQuestionId;
    return isInterrupted ? { ...message, status: 'failed' } : message;
  }

  return useInfiniteQuery({
    ...MESSAGES_FILTER,
    queryFn: ({ pageParam }: { pageParam: string | null }) =>
      database.runTransaction((connection) => readChatPage(connection, pageParam)),
    initialPageParam: null,
    getNextPageParam: (page) => page[CHAT_PAGE_SIZE - 1]?.id,
    select: ({ pages }) => pages.flat().map(resolveStatus),
    staleTime: Infinity,
    // Reopening the chat reads one page instead of every page that was loaded before.
    gcTime: 0,
  });
}

/** Returns undefined until the stored count has been read. */
export function useRemainingMessageCount(): number | undefined {
  const { data: usage = null, isFetched } = useSecureItemQuery(USAGE_ITEM);
  const now = useCurrentTime();
  return isFetched ? countRemainingMessages(usage, now) : undefined;
}

/**
 * Returns a function that sends a question once, unless another is pending. The answer is stored
 * even after an unmount; only `callbacks` are then skipped.
 */
export function useSendQuestion(): (
  request: SendRequest,
  callbacks: MutateOptions<string, Error, SendRequest>,
) => void {
  const { assistant, database } = useServices();
  const queryClient = useQueryClient();
  const updateUsage = useUpdateSecureItem(USAGE_ITEM);
  const { mutate } = useMutation({
    ...SEND_FILTER,
    mutationFn: async ({ question, receipt, onSaved }: SendRequest) => {
      const context = await runAction(database, saveQuestion, question);
      onSaved?.();
      void queryClient.invalidateQueries(MESSAGES_FILTER);

      const text = await assistant.sendMessage({ message: question.text, context, receipt });
      await updateUsage((usage) => incrementMessageUsage(usage, new Date()));
      await runAction(database, saveAnswer, { questionId: question.id, text });
      return text;
    },
    onError: (_error, { question }) =>
      // If this write fails too, useChatMessages reports the question as interrupted.
      runAction(database, markQuestionFailed, question.id).catch(noop),
    onSettled: () => queryClient.invalidateQueries(MESSAGES_FILTER),
  });

  return function sendQuestion(request, callbacks) {
    if (queryClient.isMutating(SEND_FILTER) === 0) mutate(request, callbacks);
  };
}

export function useClearConversation(): ActionMutation<void> {
  return useActionMutation(({ connection }) => deleteChatMessages(connection));
}
