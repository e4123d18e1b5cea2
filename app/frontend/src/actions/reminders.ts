import {
  addDays,
  calculateMealTimes,
  getMealInstant,
  getPlanDate,
  isMealPending,
  listDates,
  type LocalDate,
  type Meal,
  type MealSchedule,
  type PlanDay,
} from '@macrocycle/core';
import { subMinutes } from 'date-fns/subMinutes';
import sortBy from 'lodash/sortBy';

import { readPlanDays } from '@/db/plan';
import { readSettings } from '@/db/settings';
import { MAX_PENDING_NOTIFICATIONS } from '@/services/notifications';

import { findActivePlan, type ActionContext } from './action';

/** Reminders stop if the app is not opened for this many days. */
const REMINDER_DAY_COUNT = 14;

export interface MealReminder {
  /** `items` are the uneaten items. A meal beyond the stored plan has none. */
  meal: Pick<Meal, 'id' | 'date' | 'index' | 'time' | 'isAfterMidnight' | 'items'>;
  triggerAt: Date;
}

export interface RemindersInput {
  storedDays: readonly PlanDay[];
  /** Sets the meal times of the dates that `storedDays` lacks. */
  schedule: MealSchedule;
  leadMinutes: number;
  now: Date;
}

function listProjectedMeals(date: LocalDate, schedule: MealSchedule): MealReminder['meal'][] {
  return calculateMealTimes(schedule).map((time, index) => ({
    id: `${date}-${index}`,
    date,
    index,
    time,
    isAfterMidnight: time < schedule.wakeTime,
    items: [],
  }));
}

/** Returns the earliest reminders after `now`, at most `MAX_PENDING_NOTIFICATIONS`, in time order. */
export function listDueReminders(input: RemindersInput): MealReminder[] {
  const { storedDays, schedule, leadMinutes, now } = input;
  const storedMeals = storedDays
    .flatMap((day) => day.meals.filter(isMealPending))
    .map((meal) => ({ ...meal, items: meal.items.filter((item) => !item.eaten) }));
  const projectedMeals = listDates(getPlanDate(now, schedule), REMINDER_DAY_COUNT)
    .filter((date) => !storedDays.some((day) => day.date === date))
    .flatMap((date) => listProjectedMeals(date, schedule));

  const reminders = [...storedMeals, ...projectedMeals]
    .map((meal) => ({ meal, triggerAt: subMinutes(getMealInstant(meal), leadMinutes) }))
    .filter(({ triggerAt }) => triggerAt > now);
  return sortBy(reminders, 'triggerAt').slice(0, MAX_PENDING_NOTIFICATIONS);
}

/** Returns no reminder before onboarding or while `areRemindersEnabled` is false. */
export async function readDueReminders(context: ActionContext): Promise<MealReminder[]> {
  const { connection, now } = context;
  const { areRemindersEnabled, reminderLeadMinutes } = await readSettings(connection);
  const activePlan = areRemindersEnabled ? await findActivePlan(context) : null;
  if (!activePlan) return [];

  const { profile, today } = activePlan;
  // The previous day can have a meal that the user moved past midnight.
  const storedDays = await readPlanDays(
    connection,
    addDays(today, -1),
    addDays(today, REMINDER_DAY_COUNT - 1),
  );
  return listDueReminders({ storedDays, schedule: profile, leadMinutes: reminderLeadMinutes, now });
}
