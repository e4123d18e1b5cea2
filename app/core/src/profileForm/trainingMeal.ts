import { addDays, getWeekStartDate } from '../calendar';
import type { Meal } from '../plan';
import { scheduleDay } from '../plan/scheduleDay';
import type { TargetsInput } from '../targets';

/** Returns the high-carb meal, without items, of a training day in the week of `date`. */
export function findTrainingMeal({ profile, weightKg, date }: TargetsInput): Meal | undefined {
  const [weekdayIndex] = profile.trainingWeekdays;
  if (weekdayIndex === undefined) return undefined;
  const { meals } = scheduleDay({
    profile,
    previousProfile: profile,
    weightKg,
    date: addDays(getWeekStartDate(date), weekdayIndex),
    today: date,
    storedDay: undefined,
    previousWeekDay: undefined,
  });
  return meals.find((meal) => meal.trainingRole !== null);
}
