import type { AssistantRequest } from '@macrocycle/core';

export type Question = Pick<AssistantRequest, 'message' | 'context'>;

export interface LanguageModel {
  /** Returns a non-empty answer, or rejects with an error message that is safe to log. */
  answerQuestion(question: Question, signal: AbortSignal): Promise<string>;
}
