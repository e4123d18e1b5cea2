import { z } from 'zod';

import { receiptSchema } from './receipt';

export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_CONTEXT_LENGTH = 12_000;

export const assistantRequestSchema = z.object({
  message: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
  /** A plain-text summary of the user's profile, plan and recent messages. */
  context: z.string().max(MAX_CONTEXT_LENGTH),
  receipt: receiptSchema,
});
export type AssistantRequest = z.infer<typeof assistantRequestSchema>;

export const assistantResponseSchema = z.object({ text: z.string().min(1) });
export type AssistantResponse = z.infer<typeof assistantResponseSchema>;

/** The `details` of the daily limit error. Cloud Run also responds with 429, when at capacity. */
export const DAILY_LIMIT_ERROR_DETAILS = 'dailyLimit';
