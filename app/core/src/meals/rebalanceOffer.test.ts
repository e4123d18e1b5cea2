import fc from 'fast-check';

import { toInstant } from '../calendar';
import { generateWeekPlan, getMealInstant, type PlanDay } from '../plan';
import { createProfile, MONDAY } from '../testing/createProfile';
import { markEaten, updateMealAt } from '../testing/mealFixtures';
import { logQuickAdd } from '../testing/logQuickAdd';
import { weekPlanArbitrary } from '../testing/weekPlanArbitrary';
import { setMealSkipped } from './mealSchedule';
import { findRebalanceOffer } from './rebalanceDay';

const profile = createProfile();
const [day] = generateWeekPlan({ profile, weightKg: 85, weekStartDate: MONDAY });

/** Returns the offer 25 minutes before the third of five meals. */
function findOffer(planDay: PlanDay) {
  return findRebalanceOffer(planDay, profile, toInstant(MONDAY, '13:05'));
}

function acceptOffer(planDay: PlanDay): PlanDay {
  const offer = findOffer(planDay);
  if (!offer) throw new Error('planDay has no rebalance offer');
  return offer.day;
}

function setThirdMealSkipped(planDay: PlanDay, skipped: boolean): PlanDay {
  return updateMealAt(planDay, 2, (meal) => setMealSkipped(meal, skipped));
}

test('an off-plan entry yields an offer for the meals from the next one onward', () => {
  const offer = findOffer(logQuickAdd(day, { kcal: 400 }));

  expect(offer?.mealFits.map(({ meal }) => meal.index)).toEqual([2, 3, 4]);
  expect(offer?.earlierPendingCount).toBe(2);
});

test('a skipped meal yields an offer that reaches the target', () => {
  expect(findOffer(setThirdMealSkipped(day, true))?.after.isOnTarget).toBe(true);
});

test('an entry within the tolerance yields no offer', () => {
  expect(findOffer(logQuickAdd(day, { kcal: 5 }))).toBeNull();
});

test('a gap from editing a meal yields no offer', () => {
  const editedDay = updateMealAt(day, 3, (meal) => ({ ...meal, items: meal.items.slice(1) }));

  expect(findOffer(editedDay)).toBeNull();
});

test('there is no offer when every meal is eaten', () => {
  const eatenDay = { ...day, meals: day.meals.map((meal) => markEaten(meal)) };

  expect(findOffer(logQuickAdd(eatenDay, { kcal: 400 }))).toBeNull();
});

test('there is no offer when the meals are already at their lower bound', () => {
  const halvedDay = acceptOffer(logQuickAdd(day, { kcal: 2000 }));

  expect(findOffer(logQuickAdd(halvedDay, { kcal: 400 }))).toBeNull();
});

test('removing the entry after a rebalance yields an offer that restores the target', () => {
  const rebalancedDay = acceptOffer(logQuickAdd(day, { kcal: 400 }));

  expect(findOffer({ ...rebalancedDay, offPlanEntries: [] })?.after.isOnTarget).toBe(true);
});

test('undoing the skip after a rebalance yields an offer that restores the target', () => {
  const rebalancedDay = acceptOffer(setThirdMealSkipped(day, true));

  expect(findOffer(setThirdMealSkipped(rebalancedDay, false))?.after.isOnTarget).toBe(true);
});

test('an accepted offer is not repeated, for any profile', () => {
  const inputArbitrary = fc.record({
    weekPlan: weekPlanArbitrary,
    dayIndex: fc.nat(6),
    skippedIndex: fc.nat(9),
    kcal: fc.integer({ min: 1, max: 2000 }),
  });

  fc.assert(
    fc.property(inputArbitrary, ({ weekPlan, dayIndex, skippedIndex, kcal }) => {
      const loggedDay = logQuickAdd(weekPlan.days[dayIndex], { kcal });
      const skippedDay = updateMealAt(loggedDay, skippedIndex, (meal) =>
        setMealSkipped(meal, true),
      );
      const now = getMealInstant(skippedDay.meals[0]);
      const offer = findRebalanceOffer(skippedDay, weekPlan.profile, now);
      fc.pre(offer !== null);

      expect(findRebalanceOffer(offer.day, weekPlan.profile, now)).toBeNull();
    }),
    { seed: 1, numRuns: 300 },
  );
});
