import { createProfile } from '../testing/createProfile';
import { logQuickAdd } from '../testing/logQuickAdd';
import { createChickenDay, markEaten, RICE_ID, updateMealAt } from '../testing/mealFixtures';
import { calculateMealGap } from './mealGap';
import { setMealSkipped } from './mealSchedule';
import { rebalanceDay } from './rebalanceDay';

const profile = createProfile();
const day = createChickenDay({ eatenMealCount: 2 });

test('changes nothing on a day that is on target', () => {
  expect(rebalanceDay(day, profile)).toMatchObject({ day, mealFits: [] });
});

test('takes off-plan carbs out of the remaining meals', () => {
  const { before, after } = rebalanceDay(logQuickAdd(day, { kcal: 240, carb: 60 }), profile);

  expect([before.isOnTarget, after.isOnTarget]).toEqual([false, true]);
});

test('stores targets that the rebalanced meals meet', () => {
  const { mealFits } = rebalanceDay(logQuickAdd(day, { kcal: 240, carb: 60 }), profile);

  expect(mealFits.map(({ meal }) => calculateMealGap(meal).isOnTarget)).toEqual([true, true, true]);
});

test.each([
  ['a calories-only quick-add', { kcal: 400 }],
  ['more fat than the meals have left', { kcal: 360, fat: 40 }],
  ['off-plan protein', { kcal: 240, protein: 60 }],
])('offsets %s without lowering a protein target', (_, nutrients) => {
  const { after, mealFits } = rebalanceDay(logQuickAdd(day, nutrients), profile);

  expect(after.kcalStatus).toBe('onTarget');
  expect(Math.min(...mealFits.map(({ meal }) => meal.proteinG))).toBeGreaterThanOrEqual(37);
});

test('distributes a skipped meal over the remaining ones', () => {
  const skippedDay = updateMealAt(day, 2, (meal) => setMealSkipped(meal, true));

  const { after, mealFits } = rebalanceDay(skippedDay, profile);

  expect(mealFits.map(({ meal }) => meal.index)).toEqual([3, 4]);
  expect(after.isOnTarget).toBe(true);
});

test('at most doubles a meal', () => {
  const { meals } = createChickenDay();
  const skippedDay = { ...day, meals: meals.map((meal) => setMealSkipped(meal, meal.index < 4)) };

  expect(rebalanceDay(skippedDay, profile).day.meals[4]).toMatchObject({
    proteinG: 74,
    carbG: 124,
  });
});

test('reports the excess that halved meals cannot offset', () => {
  const { after } = rebalanceDay(logQuickAdd(day, { kcal: 2000 }), profile);

  expect(after.kcalStatus).toBe('over');
  expect(after.gapKcal).toBeGreaterThan(1400);
});

test('stops at half of the planned targets when applied repeatedly', () => {
  const firstDay = rebalanceDay(logQuickAdd(day, { kcal: 2000 }), profile).day;
  const secondDay = rebalanceDay(logQuickAdd(firstDay, { kcal: 2000 }), profile).day;

  expect(secondDay.meals.slice(2).map(({ carbG }) => carbG)).toEqual([47, 31, 31]);
});

test('restores the meals after the off-plan entry is deleted', () => {
  const reducedDay = rebalanceDay(logQuickAdd(day, { kcal: 2000 }), profile).day;

  const { after } = rebalanceDay({ ...reducedDay, offPlanEntries: [] }, profile);

  expect(after.isOnTarget).toBe(true);
});

test('does not change a partly eaten meal', () => {
  const partlyEatenDay = updateMealAt(day, 2, (meal) => markEaten(meal, RICE_ID));

  const rebalance = rebalanceDay(logQuickAdd(partlyEatenDay, { kcal: 300 }), profile);

  expect(rebalance.day.meals[2]).toBe(partlyEatenDay.meals[2]);
});
