import { z } from 'zod';

export const COLOR_MODES = ['system', 'light', 'dark'] as const;
export const TEXT_SCALES = [1, 1.2, 1.5, 2] as const;
export const REMINDER_LEAD_MINUTES = [0, 5, 15, 30] as const;

/** Preferences that change no target. Those that do are in the profile. */
export const settingsSchema = z.object({
  colorMode: z.enum(COLOR_MODES).default('system'),
  textScale: z.literal(TEXT_SCALES).default(1),
  areRemindersEnabled: z.boolean().default(false),
  reminderLeadMinutes: z.literal(REMINDER_LEAD_MINUTES).default(0),
  hasAnsweredReminderOffer: z.boolean().default(false),
  hasSeenMedicalNote: z.boolean().default(false),
  isStaplesFilterEnabled: z.boolean().default(false),
  /** For each staple weighed both raw and cooked, the id of the state that the user chose. */
  preferredFoodIds: z.array(z.string()).default([]),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
