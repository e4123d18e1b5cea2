import { z } from 'zod';

import type { LanguageModel } from './languageModel';
import { buildPrompt } from './prompt';

/** Includes the hidden tokens of a reasoning model. */
const MAX_COMPLETION_TOKENS = 1500;

const choiceSchema = z.object({ message: z.object({ content: z.string().trim().min(1) }) });
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

interface ChatCompletionsOptions {
  /** The URL that precedes `/chat/completions`. */
  baseUrl: string;
  modelName: string;
  apiKey: string;
}

/** Returns a client of the chat-completions HTTP protocol. It sends each question once. */
export function createChatCompletionsModel({
  baseUrl,
  modelName,
  apiKey,
}: ChatCompletionsOptions): LanguageModel {
  const url = `${baseUrl.replace(/\/$/, '')}/chat/completions`;

  return {
    async answerQuestion(question, signal) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { Authorization: `Bearer ${apiKey}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({
          model: modelName,
          messages: buildPrompt(question),
          max_completion_tokens: MAX_COMPLETION_TOKENS,
        }),
        signal,
      });
      // A JSON syntax error quotes the body, which can quote the user's message.
      const body: unknown = await response.json().catch(() => null);
      if (!response.ok) throw new Error(`Model endpoint returned HTTP ${response.status}`);

      const { data: completion } = completionSchema.safeParse(body);
      if (!completion) throw new Error('Model response has no text in choices[0].message.content');
      return completion.choices[0].message.content;
    },
  };
}
