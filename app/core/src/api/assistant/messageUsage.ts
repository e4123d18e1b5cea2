import { z } from 'zod';

import { localDateSchema, toLocalDate } from '../../calendar';

export const DAILY_MESSAGE_LIMIT = 30;

/** The number of messages sent on one calendar date, which can differ from the plan date. */
export const messageUsageSchema = z.object({ date: localDateSchema, sentCount: z.int().min(0) });
export type MessageUsage = z.infer<typeof messageUsageSchema>;

function countSentMessages(usage: MessageUsage | null, now: Date): number {
  return usage?.date === toLocalDate(now) ? usage.sentCount : 0;
}

export function countRemainingMessages(usage: MessageUsage | null, now: Date): number {
  return Math.max(DAILY_MESSAGE_LIMIT - countSentMessages(usage, now), 0);
}

export function incrementMessageUsage(usage: MessageUsage | null, now: Date): MessageUsage {
  return { date: toLocalDate(now), sentCount: countSentMessages(usage, now) + 1 };
}
