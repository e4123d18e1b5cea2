import { z } from 'zod';

import { addDays, localDateSchema, localTimeSchema, toInstant } from '../calendar';
import { foodSchema, type Macros } from '../foods/food';
import { dayTypeSchema, type NumberRange } from '../profile';

export const GRAMS_RANGE: NumberRange = { min: 1, max: 2000 };

const macroTargetsSchema = z.object({
  proteinG: z.int().nonnegative(),
  carbG: z.int().nonnegative(),
  fatG: z.int().nonnegative(),
});
export type MacroTargets = z.infer<typeof macroTargetsSchema>;

/** An amount of a food, with a snapshot of that food, so that editing a food never changes history. */
export const foodEntrySchema = foodSchema.omit({ staple: true }).extend({
  id: z.string().min(1),
  foodId: z.string().min(1),
  grams: z.number().min(GRAMS_RANGE.min).max(GRAMS_RANGE.max),
});
export type FoodEntry = z.infer<typeof foodEntrySchema>;

const mealItemSchema = foodEntrySchema.extend({
  mealId: z.string().min(1),
  eaten: z.boolean(),
  /** `generated` items are the generator's choice; the others are the user's. */
  origin: z.enum(['generated', 'swapped', 'added']),
});
export type MealItem = z.infer<typeof mealItemSchema>;

const mealSchema = macroTargetsSchema.extend({
  /** `<date>-<index>`. */
  id: z.string().min(1),
  /** The plan date, which is the date of the wake time. */
  date: localDateSchema,
  /** The zero-based position in the day. Meals sort by `index`, not by `time`. */
  index: z.int().nonnegative(),
  time: localTimeSchema,
  /** Whether `time` falls on the calendar day after `date`. */
  isAfterMidnight: z.boolean(),
  /** Set on the high-carb meal of a training day. */
  trainingRole: z.enum(['preTraining', 'postTraining']).nullable(),
  skipped: z.boolean(),
  /** The groups whose item the user removed. Regeneration does not refill them. */
  removedGroups: z.array(foodSchema.shape.group),
  items: z.array(mealItemSchema),
});
export type Meal = z.infer<typeof mealSchema>;

export const planDaySchema = macroTargetsSchema.extend({
  date: localDateSchema,
  dayType: dayTypeSchema,
  kcal: z.int().positive(),
  /** Whether the day was generated after it had passed. */
  isBackfilled: z.boolean(),
  meals: z.array(mealSchema),
  /** Foods eaten outside the meals. */
  offPlanEntries: z.array(foodEntrySchema),
});
export type PlanDay = z.infer<typeof planDaySchema>;

/** Converts the targets of a meal or a day to `Macros`. */
export function toMacros({ proteinG, carbG, fatG }: MacroTargets): Macros {
  return { protein: proteinG, carb: carbG, fat: fatG };
}

/** Returns the instant at which a meal is due in the device's time zone. */
export function getMealInstant(meal: Pick<Meal, 'date' | 'time' | 'isAfterMidnight'>): Date {
  return toInstant(addDays(meal.date, meal.isAfterMidnight ? 1 : 0), meal.time);
}
