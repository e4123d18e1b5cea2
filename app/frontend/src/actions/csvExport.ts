import {
  FOOD_GROUPS,
  isDayTracked,
  isMealEaten,
  sumEatenNutrients,
  toDisplayWeight,
  toMacros,
  type PlanDay,
  type UnitSystem,
} from '@macrocycle/core';
import type { TFunction } from 'i18next';
import keyBy from 'lodash/keyBy';
import union from 'lodash/union';
import { unparse } from 'papaparse';

import { readAllPlanDays, readAllWeightEntries } from '@/db/userData';
import type { TextFile } from '@/services/files';

import { getActivePlan, type ActionContext } from './action';

const NUTRIENTS = ['kcal', ...FOOD_GROUPS] as const;

/** Excel decodes a CSV file as UTF-8 only if it starts with this character. */
const BYTE_ORDER_MARK = '\ufeff';

function listColumnNames(t: TFunction, units: UnitSystem): string[] {
  return [
    t('backup.csv.date'),
    t('backup.csv.weight', { unit: t(`units.weight.${units}`) }),
    t('backup.csv.dayType'),
    ...NUTRIENTS.flatMap((nutrient) => [
      t(`backup.csv.eaten.${nutrient}`),
      t(`backup.csv.target.${nutrient}`),
    ]),
    t('backup.csv.eatenMealCount'),
    t('backup.csv.mealCount'),
    t('backup.csv.offPlanFoods'),
  ];
}

/**
 * A spreadsheet that expects another delimiter ignores this file's quoting, so a semicolon, tab or
 * line break in `text` would start an unescaped cell.
 */
function removeDelimiters(text: string): string {
  return text.replace(/[;\s]+/g, ' ').trim();
}

function listDayCells(t: TFunction, day: PlanDay): (string | number)[] {
  const eaten = sumEatenNutrients(day);
  const target = { kcal: day.kcal, ...toMacros(day) };
  return [
    t(`nutrition.dayType.${day.dayType}`),
    ...NUTRIENTS.flatMap((nutrient) => [Math.round(eaten[nutrient]), target[nutrient]]),
    day.meals.filter(isMealEaten).length,
    day.meals.length,
    removeDelimiters(day.offPlanEntries.map(({ name }) => name).join(' / ')),
  ];
}

/** Returns one row for each date that has a weigh-in or, up to today, a tracked plan day. */
export async function exportCsv(context: ActionContext, t: TFunction): Promise<TextFile> {
  const { profile, today } = await getActivePlan(context);
  const days = await readAllPlanDays(context.connection);
  const trackedDays = days.filter((day) => day.date <= today && isDayTracked(day));
  const daysByDate = keyBy(trackedDays, 'date');
  const entriesByDate = keyBy(await readAllWeightEntries(context.connection), 'date');

  const dates = union(Object.keys(daysByDate), Object.keys(entriesByDate)).sort();
  const rows = dates.map((date) => {
    const day = daysByDate[date];
    const entry = entriesByDate[date];
    const weight = entry ? toDisplayWeight(entry.weightKg, profile.units) : null;
    return [date, weight, ...(day ? listDayCells(t, day) : [])];
  });
  const fields = listColumnNames(t, profile.units);
  return {
    name: `macrocycle-log-${today}.csv`,
    mimeType: 'text/csv',
    text: BYTE_ORDER_MARK + unparse({ fields, data: rows }, { escapeFormulae: true }),
  };
}
