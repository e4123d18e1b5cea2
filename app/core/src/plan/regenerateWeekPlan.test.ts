import { addDays } from '../calendar';
import { addItem, removeItem } from '../meals/editItems';
import { calculateMealGap } from '../meals/mealGap';
import { createProfile, MONDAY } from '../testing/createProfile';
import {
  CHICKEN_ID,
  createChickenMeal,
  createStapleMeal,
  getItemByFoodId,
  getStaple,
  markEaten,
  RICE_ID,
} from '../testing/mealFixtures';
import {
  createGeneratedWeek,
  getDayAt,
  getMealAt,
  listFoodIds,
  listWeekItems,
  listWeekMeals,
  regenerateWeek,
  storeMeal,
} from '../testing/planFixtures';
import { createFoodEntry } from './mealItems';

const WEDNESDAY = addDays(MONDAY, 2);
const WEEK = createGeneratedWeek();

/** Monday's meal at index 2. */
const LUNCH = createChickenMeal();

describe('past days', () => {
  test('returns a stored past day as the same object', () => {
    const week = regenerateWeek(WEEK, { today: WEDNESDAY, weightKg: 80 });

    expect(week[1]).toBe(WEEK[1]);
  });

  test('applies the new weight from today on', () => {
    const week = regenerateWeek(WEEK, { today: WEDNESDAY, weightKg: 80 });

    expect(week.map(({ proteinG }) => proteinG)).toEqual([187, 187, 176, 176, 176, 176, 176]);
  });

  test('sets isBackfilled on the missing ones only', () => {
    const week = regenerateWeek(WEEK.slice(0, 1), { today: WEDNESDAY });

    expect(week.filter(({ isBackfilled }) => isBackfilled)).toEqual([week[1]]);
  });
});

describe('stored foods', () => {
  test('changes nothing if the input is unchanged', () => {
    expect(regenerateWeek(WEEK)).toEqual(WEEK);
  });

  test('keeps every food after a week of weight loss', () => {
    const week = regenerateWeek(WEEK, { weightKg: 84.2 });

    expect(listFoodIds(listWeekItems(week))).toEqual(listFoodIds(listWeekItems(WEEK)));
  });

  test('keeps the foods of an on-target meal after an excess in the previous meal', () => {
    const previousMeal = markEaten(addItem(getMealAt(WEEK, 0, 1), getStaple('butter'), 20));
    const meal = createStapleMeal({ [CHICKEN_ID]: 90, [RICE_ID]: 330, 'olive-oil': 5 });

    const week = regenerateWeek(storeMeal(storeMeal(WEEK, previousMeal), meal));

    expect(listFoodIds(getMealAt(week, 0, 2).items)).toEqual(listFoodIds(meal.items));
  });

  test('meets the targets after a change that the stored foods cannot solve', () => {
    const week = regenerateWeek(WEEK, { profile: createProfile({ activity: 1.9 }) });

    expect(listWeekMeals(week).filter((meal) => !calculateMealGap(meal).isOnTarget)).toEqual([]);
  });

  test('keeps a food that is stored in its raw state', () => {
    const rawMeal = createStapleMeal({ 'chicken-breast-raw': 125, [RICE_ID]: 330, almonds: 5 });

    const week = regenerateWeek(storeMeal(WEEK, rawMeal));

    expect(listFoodIds(getMealAt(week, 0, 2).items)).toEqual(listFoodIds(rawMeal.items));
  });

  test.each([3, 7])('has chicken breast once a day after a change to %d meals', (mealsPerDay) => {
    const week = regenerateWeek(WEEK, { profile: createProfile({ mealsPerDay }) });

    expect(listWeekItems(week).filter(({ foodId }) => foodId === CHICKEN_ID)).toHaveLength(7);
  });

  test('has chicken breast once a day after training makes another meal the leanest', () => {
    const profile = createProfile({ mealsPerDay: 4 });

    const week = regenerateWeek(createGeneratedWeek(profile), {
      profile: { ...profile, activity: 1.9, trainingWeekdays: [0, 1, 3, 4], trainingTime: '09:00' },
    });

    expect(listWeekItems(week).filter(({ foodId }) => foodId === CHICKEN_ID)).toHaveLength(7);
  });
});

describe('once an item is eaten today', () => {
  const partlyEatenMeal = markEaten(LUNCH, CHICKEN_ID);
  const week = regenerateWeek(storeMeal(WEEK, partlyEatenMeal), {
    profile: createProfile({ mealsPerDay: 3, wakeTime: '08:00' }),
    weightKg: 100,
  });

  test('leaves its meal untouched', () => {
    expect(getMealAt(week, 0, 2)).toBe(partlyEatenMeal);
  });

  test('keeps the meal count and times of today', () => {
    const mealTimes = getDayAt(week, 0).meals.map(({ time }) => time);

    expect(mealTimes).toEqual(['06:30', '10:00', '13:30', '17:00', '20:30']);
  });

  test('solves the other meals to their share of the new targets', () => {
    expect(calculateMealGap(getMealAt(week, 0, 3))).toMatchObject({
      isOnTarget: true,
      macros: { protein: { targetG: 44 } },
    });
  });

  test('applies the new schedule from tomorrow', () => {
    expect(getDayAt(week, 1).meals.map(({ time }) => time)).toEqual(['08:30', '12:30', '16:30']);
  });
});

describe('edits of one date', () => {
  const mealWithAddition = addItem(LUNCH, getStaple('broccoli'), 200);
  const mealWithRemoval = removeItem(LUNCH, getItemByFoodId(LUNCH, RICE_ID).id);

  test('keeps an addition with its grams', () => {
    const week = regenerateWeek(storeMeal(WEEK, mealWithAddition), { weightKg: 80 });

    expect(getMealAt(week, 0, 2).items).toContain(getItemByFoodId(mealWithAddition, 'broccoli'));
  });

  test('counts an addition toward the targets', () => {
    const week = regenerateWeek(storeMeal(WEEK, mealWithAddition));

    expect(calculateMealGap(getMealAt(week, 0, 2)).isOnTarget).toBe(true);
  });

  test('does not refill a removed group', () => {
    const week = regenerateWeek(storeMeal(WEEK, mealWithRemoval));

    expect(listFoodIds(getMealAt(week, 0, 2).items)).toEqual([CHICKEN_ID, 'almonds']);
  });

  test.each([
    { edit: { activity: 1.9 }, expectedTime: '15:00' },
    { edit: { wakeTime: '07:00' }, expectedTime: '14:00' },
  ] as const)('a meal moved to 15:00 is at $expectedTime after $edit', ({ edit, expectedTime }) => {
    const storedDays = storeMeal(WEEK, { ...LUNCH, time: '15:00' });

    const week = regenerateWeek(storedDays, { profile: createProfile(edit) });

    expect(getMealAt(week, 0, 2).time).toBe(expectedTime);
  });

  test('keeps a meal skipped', () => {
    const week = regenerateWeek(storeMeal(WEEK, { ...LUNCH, skipped: true }));

    expect(getMealAt(week, 0, 2).skipped).toBe(true);
  });

  test('keeps offPlanEntries', () => {
    const offPlanEntries = [createFoodEntry({ id: '1', food: getStaple('apple'), grams: 180 })];

    const week = regenerateWeek([{ ...getDayAt(WEEK, 0), offPlanEntries }]);

    expect(getDayAt(week, 0).offPlanEntries).toEqual(offPlanEntries);
  });

  test.each([
    ['an addition', mealWithAddition],
    ['a removal', mealWithRemoval],
  ])('does not carry %s into the next week', (_, meal) => {
    const weekStartDate = addDays(MONDAY, 7);

    const week = regenerateWeek([], { weekStartDate, previousWeekDays: storeMeal(WEEK, meal) });

    expect(week).toEqual(createGeneratedWeek(createProfile(), weekStartDate));
  });
});
