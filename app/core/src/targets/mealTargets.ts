import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import {
  countMinutesBetween,
  getWeekdayIndex,
  MINUTES_PER_DAY,
  type LocalDate,
  type LocalTime,
  type SleepSchedule,
} from '../calendar';
import type { MacroTargets, Meal } from '../plan/planDay';
import type { Profile } from '../profile';
import { calculateMealTimes } from './mealTimes';

/** The weights of the high-carb meal. Every other meal has weight 1. */
const HIGH_CARB_MEAL_WEIGHT: MacroTargets = { proteinG: 1, carbG: 1.5, fatG: 0.5 };

export type MealTargets = MacroTargets & Pick<Meal, 'trainingRole'>;

interface MealTargetsInput {
  profile: Profile;
  date: LocalDate;
  dayTargets: MacroTargets;
  mealTimes: readonly LocalTime[];
}

/** Returns the signed minutes from the middle of the waking day to `time`, within 12 hours. */
function countMinutesFromMidday({ wakeTime, sleepTime }: SleepSchedule, time: LocalTime): number {
  const minutes =
    countMinutesBetween(wakeTime, time) - countMinutesBetween(wakeTime, sleepTime) / 2;
  return minutes < MINUTES_PER_DAY / 2 ? minutes : minutes - MINUTES_PER_DAY;
}

/**
 * Returns the profile's meal times, so that moving a meal does not change which one is high-carb.
 * Returns `mealTimes` for a day that kept the meal count of an earlier profile.
 */
function listScheduledTimes({ profile, mealTimes }: MealTargetsInput): readonly LocalTime[] {
  const scheduledTimes = calculateMealTimes(profile);
  return scheduledTimes.length === mealTimes.length ? scheduledTimes : mealTimes;
}

function findHighCarbMeal(input: MealTargetsInput): Pick<Meal, 'index' | 'trainingRole'> {
  const { profile, date } = input;
  const mealTimes = listScheduledTimes(input);
  const mealOffsets = mealTimes.map((time) => countMinutesFromMidday(profile, time));

  if (!profile.trainingWeekdays.includes(getWeekdayIndex(date))) {
    const distances = mealOffsets.map(Math.abs);
    return { index: distances.indexOf(Math.min(...distances)), trainingRole: null };
  }

  const trainingOffset = countMinutesFromMidday(profile, profile.trainingTime);
  const index = mealOffsets.findIndex((mealOffset) => mealOffset > trainingOffset);
  return index === -1
    ? { index: mealTimes.length - 1, trainingRole: 'preTraining' }
    : { index, trainingRole: 'postTraining' };
}

/** Splits the integer `total` by largest remainder. The lower index wins a tie. */
function apportionTotal(total: number, weights: readonly number[]): number[] {
  const totalWeight = sum(weights);
  const parts = weights.map((weight, index) => ({
    index,
    amount: Math.floor((total * weight) / totalWeight),
    remainder: (total * weight) % totalWeight,
  }));
  const roundedUpParts = [...parts]
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index)
    .slice(0, total - sumBy(parts, (part) => part.amount));
  return parts.map((part) => (roundedUpParts.includes(part) ? part.amount + 1 : part.amount));
}

/** Returns the targets of each of `mealTimes`. They sum exactly to `dayTargets`. */
export function splitMealTargets(input: MealTargetsInput): MealTargets[] {
  const { dayTargets, mealTimes } = input;
  const highCarbMeal = findHighCarbMeal(input);

  function splitMacro(macro: keyof MacroTargets): number[] {
    const weights = mealTimes.map((_, index) =>
      index === highCarbMeal.index ? HIGH_CARB_MEAL_WEIGHT[macro] : 1,
    );
    return apportionTotal(dayTargets[macro], weights);
  }

  const proteinGrams = splitMacro('proteinG');
  const carbGrams = splitMacro('carbG');
  const fatGrams = splitMacro('fatG');
  return mealTimes.map((_, index) => ({
    proteinG: proteinGrams[index] ?? 0,
    carbG: carbGrams[index] ?? 0,
    fatG: fatGrams[index] ?? 0,
    trainingRole: index === highCarbMeal.index ? highCarbMeal.trainingRole : null,
  }));
}
