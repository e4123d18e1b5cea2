import { sumEatenNutrients } from '../intake';
import { createFoodEntry, foodEntrySchema } from '../plan';
import { createChickenDay, getStaple } from '../testing/mealFixtures';
import {
  createQuickAddEntry,
  isQuickAddEntry,
  quickAddSchema,
  removeOffPlanEntry,
  upsertOffPlanEntry,
} from './offPlanEntries';

const day = createChickenDay();
const bananaEntry = createFoodEntry({ id: 'entry-1', food: getStaple('banana'), grams: 120 });
const quickAddEntry = createQuickAddEntry(quickAddSchema.parse({ kcal: 650, protein: 30 }), {
  id: 'entry-2',
  name: 'Lunch out',
});

test('a quick-add counts as eaten with the typed figures', () => {
  expect(sumEatenNutrients(upsertOffPlanEntry(day, quickAddEntry))).toEqual({
    kcal: 650,
    protein: 30,
    carb: 0,
    fat: 0,
  });
});

test('isQuickAddEntry distinguishes a stored quick-add from a food', () => {
  expect(isQuickAddEntry(foodEntrySchema.parse(quickAddEntry))).toBe(true);
  expect(isQuickAddEntry(bananaEntry)).toBe(false);
});

test.each([
  [{}, 'kcalOutOfRange'],
  [{ kcal: 0 }, 'kcalOutOfRange'],
  [{ kcal: 10_001 }, 'kcalOutOfRange'],
  [{ kcal: 300, fat: -1 }, 'macroOutOfRange'],
  [{ kcal: 50, protein: 100 }, 'kcalBelowMacros'],
])('quickAddSchema rejects %j with %s', (input, expectedCode) => {
  expect(quickAddSchema.safeParse(input).error?.issues).toMatchObject([{ message: expectedCode }]);
});

test('an entry with an existing id replaces that entry', () => {
  const editedEntry = { ...bananaEntry, grams: 60 };

  const { offPlanEntries } = [bananaEntry, quickAddEntry, editedEntry].reduce(
    upsertOffPlanEntry,
    day,
  );

  expect(offPlanEntries).toEqual([editedEntry, quickAddEntry]);
});

test('removes only the entry with entryId', () => {
  const loggedDay = { ...day, offPlanEntries: [bananaEntry, quickAddEntry] };

  expect(removeOffPlanEntry(loggedDay, bananaEntry.id).offPlanEntries).toEqual([quickAddEntry]);
});
