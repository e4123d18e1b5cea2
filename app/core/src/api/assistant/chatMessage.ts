import { z } from 'zod';

export const chatMessageSchema = z.object({
  id: z.string().min(1),
  role: z.enum(['user', 'assistant']),
  text: z.string().min(1),
  createdAt: z.iso.datetime({ offset: true }),
  status: z.enum(['sending', 'sent', 'failed']),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
