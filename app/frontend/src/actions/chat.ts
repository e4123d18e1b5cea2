import { buildAssistantContext, type ChatMessage } from '@macrocycle/core';

import { appendChatMessage, readChatPage, updateChatStatus } from '@/db/chatMessages';
import { readPlanDay } from '@/db/plan';
import { readLatestWeightEntries } from '@/db/weightEntries';

import { getActivePlan, type ActionContext } from './action';
import { ensureCurrentWeek } from './planGeneration';

export type Question = Pick<ChatMessage, 'id' | 'text'>;

/**
 * Stores `question` as the newest message, also on a retry, so that its answer directly follows
 * it. Returns the `context` of its request.
 */
export async function saveQuestion(context: ActionContext, question: Question): Promise<string> {
  const { connection, now } = context;
  await appendChatMessage(connection, {
    ...question,
    role: 'user',
    createdAt: now.toISOString(),
    status: 'sending',
  });

  // The week can have ended since the last clock poll.
  await ensureCurrentWeek(context);
  const { profile, today } = await getActivePlan(context);
  return buildAssistantContext({
    profile,
    today: await readPlanDay(connection, today),
    weightEntries: await readLatestWeightEntries(connection),
    messages: (await readChatPage(connection)).reverse(),
    now,
  });
}

/** Marks the question sent and appends `text`, unless the question was deleted in the meantime. */
export async function saveAnswer(
  { connection, now }: ActionContext,
  { questionId, text }: { questionId: string; text: string },
): Promise<void> {
  const isQuestionStored = await updateChatStatus(connection, questionId, 'sent');
  if (!isQuestionStored) return;
  await appendChatMessage(connection, {
    id: `${questionId}-answer`,
    role: 'assistant',
    text,
    createdAt: now.toISOString(),
    status: 'sent',
  });
}

export async function markQuestionFailed(
  { connection }: ActionContext,
  questionId: string,
): Promise<void> {
  await updateChatStatus(connection, questionId, 'failed');
}
