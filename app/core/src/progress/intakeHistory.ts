import meanBy from 'lodash/meanBy';
import sortBy from 'lodash/sortBy';

import { addDays, getPlanDate, type LocalDate } from '../calendar';
import type { Nutrients } from '../foods/food';
import { hasEatenItem, isDayTracked, isMealPending, sumEatenNutrients } from '../intake/intake';
import { getMealInstant, toMacros, type Meal, type PlanDay } from '../plan/planDay';
import type { DayType, Profile } from '../profile';

export const PROGRESS_DAY_COUNTS = [7, 30, 90] as const;
export const ADHERENCE_DAY_COUNT = 7;
const MIN_ADHERENCE_PCT = 70;

/** The `dayCount` plan days that end today. `planDays` may include other days, in any order. */
export interface IntakePeriod {
  profile: Profile;
  planDays: readonly PlanDay[];
  now: Date;
  dayCount: number;
}

export interface DailyIntake {
  date: LocalDate;
  dayType: DayType;
  eaten: Nutrients;
  target: Nutrients;
  /** False for a day with nothing logged, an unfinished today, and a partial first day. */
  isInAverage: boolean;
}

export interface IntakeHistory {
  startDate: LocalDate;
  endDate: LocalDate;
  /** The tracked days in date order. Other dates are absent. */
  days: DailyIntake[];
  /** Null if no day is in the average. */
  average: Nutrients | null;
  adherencePct: number | null;
}

/** Returns the first of the `dayCount` dates that end on `today`. */
export function getPeriodStartDate(today: LocalDate, dayCount: number): LocalDate {
  return addDays(today, 1 - dayCount);
}

function listTrackedDays({ profile, planDays, now, dayCount }: IntakePeriod): PlanDay[] {
  const today = getPlanDate(now, profile);
  const startDate = getPeriodStartDate(today, dayCount);
  return planDays.filter((day) => day.date >= startDate && day.date <= today && isDayTracked(day));
}

/** Omits the first day's meals that were due before onboarding, unless the user logged them. */
function listTrackedMeals(profile: Profile, day: PlanDay): Meal[] {
  if (day.isBackfilled) return day.meals;
  const createdAt = new Date(profile.createdAt);
  return day.meals.filter((meal) => hasEatenItem(meal) || getMealInstant(meal) >= createdAt);
}

/**
 * Returns the eaten percentage of the items whose meal time has passed, or null if there are none.
 * It is rounded down, so a figure under `MIN_ADHERENCE_PCT` is never displayed as equal to it.
 */
export function calculateAdherencePct(period: IntakePeriod): number | null {
  const dueItems = listTrackedDays(period)
    .flatMap((day) => listTrackedMeals(period.profile, day))
    .filter((meal) => getMealInstant(meal) <= period.now)
    .flatMap((meal) => meal.items);
  if (dueItems.length === 0) return null;
  return Math.floor((100 * dueItems.filter((item) => item.eaten).length) / dueItems.length);
}

export function isAdherenceLow(adherencePct: number | null): boolean {
  return adherencePct !== null && adherencePct < MIN_ADHERENCE_PCT;
}

function toDailyIntake(profile: Profile, day: PlanDay, today: LocalDate): DailyIntake {
  const eaten = sumEatenNutrients(day);
  const isFinished = day.date < today || !day.meals.some(isMealPending);
  const isWholeDay = listTrackedMeals(profile, day).length === day.meals.length;
  return {
    date: day.date,
    dayType: day.dayType,
    eaten,
    target: { kcal: day.kcal, ...toMacros(day) },
    isInAverage: eaten.kcal > 0 && isFinished && isWholeDay,
  };
}

function calculateAverageIntake(days: readonly DailyIntake[]): Nutrients | null {
  if (days.length === 0) return null;
  return {
    kcal: meanBy(days, ({ eaten }) => eaten.kcal),
    protein: meanBy(days, ({ eaten }) => eaten.protein),
    carb: meanBy(days, ({ eaten }) => eaten.carb),
    fat: meanBy(days, ({ eaten }) => eaten.fat),
  };
}

export function calculateIntakeHistory(period: IntakePeriod): IntakeHistory {
  const { profile, now, dayCount } = period;
  const today = getPlanDate(now, profile);
  const planDays = sortBy(listTrackedDays(period), (day) => day.date);
  const days = planDays.map((day) => toDailyIntake(profile, day, today));
  return {
    startDate: getPeriodStartDate(today, dayCount),
    endDate: today,
    days,
    average: calculateAverageIntake(days.filter((day) => day.isInAverage)),
    adherencePct: calculateAdherencePct(period),
  };
}
