import round from 'lodash/round';

import { calculateAgeYears, toLocalTime, type LocalDate } from '../../calendar';
import { findStaple, subtractMacros, sumNutrients, type Nutrients } from '../../foods';
import { calculatePlanBasis } from '../../forecast';
import { findNextMeal, sumEatenNutrients } from '../../intake';
import { toMacros, type FoodEntry, type Meal, type PlanDay } from '../../plan';
import { convertFromKg, type Profile, type UnitSystem } from '../../profile';
import { calculateDietTrend, getCurrentWeightKg, type WeightEntry } from '../../progress';
import { getTargetDate } from '../../targets';
import { MAX_CONTEXT_LENGTH, MAX_MESSAGE_LENGTH } from './assistantRequest';
import type { ChatMessage } from './chatMessage';

const RECENT_MESSAGE_COUNT = 6;
/** Fits a whole user message, and keeps one long meal from displacing the other fields. */
const MAX_VALUE_LENGTH = MAX_MESSAGE_LENGTH;

const WEIGHT_UNIT: Record<UnitSystem, string> = { metric: 'kg', imperial: 'lb' };

export interface AssistantContextInput {
  profile: Profile;
  today: PlanDay;
  weightEntries: readonly WeightEntry[];
  /** The chat history, oldest first. Only messages with the status `sent` are used. */
  messages: readonly ChatMessage[];
  now: Date;
}

/** One `label: value` line of the context. A null or empty value omits the line. */
type Field = [label: string, value: string | null];

function formatNutrients({ kcal, protein, carb, fat }: Nutrients): string {
  return `${round(kcal)} kcal, ${round(protein)} g protein, ${round(carb)} g carbs, ${round(fat)} g fat`;
}

function formatWeight(weightKg: number, units: UnitSystem, precision = 1): string {
  return `${round(convertFromKg(weightKg, units), precision)} ${WEIGHT_UNIT[units]}`;
}

function formatEntry({ grams, basisUnit, name, preparationState }: FoodEntry): string {
  const stateSuffix = preparationState ? ` (${preparationState})` : '';
  return `${round(grams)} ${basisUnit} ${name}${stateSuffix}`;
}

function formatMeal({ time, skipped, trainingRole, items }: Meal): string {
  const heading = [time, trainingRole, skipped && 'skipped'].filter(Boolean).join(', ');
  const foods = items.map((item) => formatEntry(item) + (item.eaten ? ' [eaten]' : ''));
  return [heading, formatNutrients(sumNutrients(items)), ...foods].join('; ');
}

function listProfileFields(profile: Profile, date: LocalDate): Field[] {
  const { diet, exclusions, excludedFoodIds } = profile.foodPreferences;
  const excludedNames = excludedFoodIds.flatMap((foodId) => findStaple(foodId)?.name ?? []);
  return [
    ['Goal', profile.goal],
    ['Target date', getTargetDate(profile)],
    ['Sex', profile.sex],
    ['Age', `${calculateAgeYears(profile.birthDate, date)} years`],
    ['Height', `${round(profile.heightCm)} cm`],
    ['Body fat', profile.bodyFatPct === null ? null : `${profile.bodyFatPct}%`],
    ['Activity factor', String(profile.activity)],
    ['Awake', `${profile.wakeTime} to ${profile.sleepTime}`],
    ['Preferred units', profile.units],
    ['Diet', diet === 'any' ? null : diet],
    ['Excluded foods', [...exclusions, ...excludedNames].join('; ')],
  ];
}

function formatTrend(profile: Profile, weightEntries: readonly WeightEntry[]): string {
  const trend = calculateDietTrend(profile, weightEntries);
  if (!trend) return 'unknown until two weigh-ins are 7 days apart';

  const direction = trend.weeklyLossKg < 0 ? 'gaining' : 'losing';
  const weeklyChange = formatWeight(Math.abs(trend.weeklyLossKg), profile.units, 2);
  const rate = `${direction} ${weeklyChange} (${Math.abs(trend.weeklyLossPct)}%) a week`;
  const estimateSuffix = trend.isEarlyEstimate ? ', early estimate' : '';
  return `${rate} from ${trend.startDate} to ${trend.endDate}${estimateSuffix}`;
}

function listWeightFields({ profile, weightEntries }: AssistantContextInput): Field[] {
  const { startWeightKg, targetWeightKg, units } = profile;
  return [
    ['Start weight', formatWeight(startWeightKg, units)],
    ['Latest weight', formatWeight(getCurrentWeightKg(profile, weightEntries), units)],
    ['Target weight', targetWeightKg === null ? null : formatWeight(targetWeightKg, units)],
    ['Weight trend', formatTrend(profile, weightEntries)],
  ];
}

function listEnergyFields({ profile, today, weightEntries }: AssistantContextInput): Field[] {
  const basis = calculatePlanBasis({
    profile,
    weightEntries,
    today: today.date,
    weekDays: [today],
  });
  const plan = basis.energyPlan;
  return [
    ['Targets calculated for', formatWeight(basis.weightKg, profile.units)],
    ['Maintenance', `${round(plan.maintenanceKcal)} kcal`],
    ['Weekly deficit', plan.isDietBreak ? 'diet break' : `${round(plan.deficitShare * 100)}%`],
    ['Safety limits in force', plan.safetyLimits.join('; ')],
  ];
}

function listDayFields(day: PlanDay, now: Date): Field[] {
  const targets = { kcal: day.kcal, ...toMacros(day) };
  const eaten = sumEatenNutrients(day);
  const remaining = { kcal: targets.kcal - eaten.kcal, ...subtractMacros(targets, eaten) };
  const nextMeal = findNextMeal(day, now)?.meal;
  return [
    ['Today', day.date],
    ['Local time', toLocalTime(now)],
    ['Day type', `${day.dayType} carb`],
    ['Targets', formatNutrients(targets)],
    ['Eaten', formatNutrients(eaten)],
    ['Remaining', formatNutrients(remaining)],
    ['Next meal', nextMeal ? formatMeal(nextMeal) : null],
    ...day.meals.map((meal): Field => [`Meal ${meal.index + 1}`, formatMeal(meal)]),
    ['Eaten off plan', day.offPlanEntries.map(formatEntry).join('; ')],
  ];
}

/** Lists the newest message first, so that truncating the context drops the oldest. */
function listMessageFields(messages: readonly ChatMessage[]): Field[] {
  return messages
    .filter(({ status }) => status === 'sent')
    .slice(-RECENT_MESSAGE_COUNT)
    .reverse()
    .map(({ role, text }, index) => [`Previous message -${index + 1} (${role})`, text]);
}

/** Limits `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

/**
 * Returns the `context` of an assistant request, at most `MAX_CONTEXT_LENGTH` characters. Line
 * breaks in values become spaces, so that a food name or a message cannot add a field.
 */
export function buildAssistantContext(input: AssistantContextInput): string {
  const fields = [
    ...listProfileFields(input.profile, input.today.date),
    ...listWeightFields(input),
    ...listEnergyFields(input),
    ...listDayFields(input.today, input.now),
    ...listMessageFields(input.messages),
  ];
  const lines = fields.flatMap(([label, value]) =>
    value ? `${label}: ${truncateText(value.replace(/\s+/g, ' '), MAX_VALUE_LENGTH)}` : [],
  );
  return truncateText(lines.join('\n'), MAX_CONTEXT_LENGTH);
}
