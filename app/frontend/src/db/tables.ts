import type {
  ChatMessage,
  CheckIn,
  FoodEntry,
  Insight,
  LocalDate,
  Meal,
  MealItem,
  PlanDay,
  SavedFood,
  WeightEntry,
} from '@macrocycle/core';

import type { Table } from './rows';

/** A week whose seven days are stored. */
export interface PlanWeek {
  startDate: LocalDate;
  /** The plan date of the latest generation. Before `startDate` for a week generated in advance. */
  generationDate: LocalDate;
}

export const PLAN_WEEKS: Table<PlanWeek> = {
  name: 'planWeeks',
  columns: { startDate: 'scalar', generationDate: 'scalar' },
};

export const PLAN_DAYS: Table<Omit<PlanDay, 'meals' | 'offPlanEntries'>> = {
  name: 'planDays',
  columns: {
    date: 'scalar',
    dayType: 'scalar',
    kcal: 'scalar',
    proteinG: 'scalar',
    carbG: 'scalar',
    fatG: 'scalar',
    isBackfilled: 'boolean',
  },
};

export const MEALS: Table<Omit<Meal, 'items'>> = {
  name: 'meals',
  columns: {
    id: 'scalar',
    date: 'scalar',
    index: 'scalar',
    time: 'scalar',
    isAfterMidnight: 'boolean',
    proteinG: 'scalar',
    carbG: 'scalar',
    fatG: 'scalar',
    trainingRole: 'scalar',
    skipped: 'boolean',
    removedGroups: 'json',
  },
};

const FOOD_COLUMNS = {
  id: 'scalar',
  name: 'scalar',
  brand: 'scalar',
  group: 'scalar',
  per100g: 'json',
  serving: 'json',
  basisUnit: 'scalar',
  preparationState: 'scalar',
} as const;

const FOOD_ENTRY_COLUMNS = { ...FOOD_COLUMNS, foodId: 'scalar', grams: 'scalar' } as const;

export const MEAL_ITEMS: Table<MealItem> = {
  name: 'mealItems',
  columns: { ...FOOD_ENTRY_COLUMNS, mealId: 'scalar', eaten: 'boolean', origin: 'scalar' },
};

export const OFF_PLAN_ENTRIES: Table<FoodEntry & { date: LocalDate }> = {
  name: 'offPlanEntries',
  columns: { ...FOOD_ENTRY_COLUMNS, date: 'scalar' },
};

export const WEIGHT_ENTRIES: Table<WeightEntry> = {
  name: 'weightEntries',
  columns: { id: 'scalar', date: 'scalar', weightKg: 'scalar' },
};

export const INSIGHTS: Table<Insight> = {
  name: 'insights',
  columns: {
    id: 'scalar',
    date: 'scalar',
    kind: 'scalar',
    weeklyLossKg: 'scalar',
    weeklyLossPct: 'scalar',
    adherencePct: 'scalar',
    isEarlyEstimate: 'boolean',
    isAtMaintenance: 'boolean',
  },
};

export const CHECK_INS: Table<CheckIn> = {
  name: 'checkIns',
  columns: { date: 'scalar', outcome: 'scalar', stepKcal: 'scalar', accepted: 'boolean' },
};

export const CHAT_MESSAGES: Table<ChatMessage> = {
  name: 'chatMessages',
  columns: { id: 'scalar', role: 'scalar', text: 'scalar', createdAt: 'scalar', status: 'scalar' },
};

export const SAVED_FOODS: Table<SavedFood> = {
  name: 'savedFoods',
  columns: {
    ...FOOD_COLUMNS,
    staple: 'boolean',
    source: 'scalar',
    barcode: 'scalar',
    cachedAt: 'scalar',
  },
};

/** How the user has used a staple or a saved food. */
export interface FoodUsage {
  foodId: string;
  isFavorite: boolean;
  /** An ISO instant, or null for a favorite that was never picked. */
  lastUsedAt: string | null;
}

export const FOOD_USAGES: Table<FoodUsage> = {
  name: 'foodUsages',
  columns: { foodId: 'scalar', isFavorite: 'boolean', lastUsedAt: 'scalar' },
};

/** A checked item of one week's shopping list. */
export interface ShoppingTick {
  weekStartDate: LocalDate;
  itemKey: string;
}

export const SHOPPING_TICKS: Table<ShoppingTick> = {
  name: 'shoppingTicks',
  columns: { weekStartDate: 'scalar', itemKey: 'scalar' },
};
