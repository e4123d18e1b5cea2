import fc from 'fast-check';
import intersection from 'lodash/intersection';
import sumBy from 'lodash/sumBy';

import { addDays, listDates } from '../calendar';
import { FOOD_GROUPS, isFoodAllowed, STAPLES, sumNutrients } from '../foods';
import { calculateMealGap, calculateTargetGap } from '../meals/mealGap';
import { DIETS, type Profile } from '../profile';
import { createProfile, MONDAY } from '../testing/createProfile';
import { CHICKEN_ID, getStaple } from '../testing/mealFixtures';
import {
  createGeneratedWeek,
  foodPreferencesArbitrary,
  getDayAt,
  listFoodIds,
  listWeekItems,
  listWeekMeals,
} from '../testing/planFixtures';
import { profileArbitrary } from '../testing/profileArbitrary';
import { planDaySchema, type PlanDay } from './planDay';
import { generateWeekPlan } from './weekPlan';

function createTenWeeks(profile: Profile): PlanDay[][] {
  return Array.from({ length: 10 }, (_, weekIndex) =>
    createGeneratedWeek(profile, addDays(MONDAY, 7 * weekIndex)),
  );
}

function countItems(days: readonly PlanDay[], foodIdPattern: RegExp): number {
  return listWeekItems(days).filter(({ foodId }) => foodIdPattern.test(foodId)).length;
}

test('returns the seven days from weekStartDate', () => {
  expect(createGeneratedWeek().map(({ date }) => date)).toEqual(listDates(MONDAY, 7));
});

test('returns the same plan for the same input', () => {
  expect(createGeneratedWeek()).toEqual(createGeneratedWeek());
});

test('selects other foods in the next week', () => {
  const nextWeek = createGeneratedWeek(createProfile(), addDays(MONDAY, 7));

  expect(new Set(listFoodIds(listWeekItems(nextWeek)))).not.toEqual(
    new Set(listFoodIds(listWeekItems(createGeneratedWeek()))),
  );
});

test('keeps the meals after midnight in the day of their wake time', () => {
  const week = createGeneratedWeek(createProfile({ wakeTime: '15:00', sleepTime: '07:00' }));

  expect(getDayAt(week, 0).meals).toMatchObject([
    { date: MONDAY, time: '15:30', isAfterMidnight: false },
    { date: MONDAY, time: '19:00', isAfterMidnight: false },
    { date: MONDAY, time: '22:30', isAfterMidnight: false },
    { date: MONDAY, time: '02:00', isAfterMidnight: true },
    { date: MONDAY, time: '05:30', isAfterMidnight: true },
  ]);
});

test('emits a food in the state that preferredFoodIds names', () => {
  const week = generateWeekPlan({
    profile: createProfile(),
    weightKg: 85,
    weekStartDate: MONDAY,
    preferredFoodIds: ['chicken-breast-raw'],
  });

  const chickenItems = listWeekItems(week).filter(({ name }) => name === 'Chicken breast');
  expect(listFoodIds(chickenItems)).toEqual(Array(7).fill('chicken-breast-raw'));
});

test('omits a group whose foods are all excluded', () => {
  const excludedFoodIds = STAPLES.filter(({ group }) => group === 'fat').map(({ id }) => id);
  const week = createGeneratedWeek(createProfile({ foodPreferences: { excludedFoodIds } }));

  for (const { items } of listWeekMeals(week)) {
    expect(items.map(({ group }) => group)).toEqual(['protein', 'carb']);
  }
});

test.each(DIETS)('is within 5 g per meal and per day on the %s diet', (diet) => {
  const week = createGeneratedWeek(createProfile({ foodPreferences: { diet } }));

  const gaps = [
    ...listWeekMeals(week).map(calculateMealGap),
    ...week.map((day) => calculateTargetGap(sumNutrients(listWeekItems([day])), day)),
  ];
  expect(gaps.filter(({ isOnTarget }) => !isOnTarget)).toEqual([]);
});

describe('over ten weeks at each meal count', () => {
  const weeks = [3, 4, 5, 6, 7].flatMap((mealsPerDay) =>
    createTenWeeks(createProfile({ mealsPerDay })),
  );
  const days = weeks.flat();

  test('a week has at most 18 foods', () => {
    for (const week of weeks) {
      expect(new Set(listFoodIds(listWeekItems(week))).size).toBeLessThanOrEqual(18);
    }
  });

  test('a day has chicken breast once', () => {
    for (const day of days) {
      expect(listWeekItems([day]).filter(({ foodId }) => foodId === CHICKEN_ID)).toHaveLength(1);
    }
  });

  test('a day has at most one powder', () => {
    for (const day of days) {
      const staples = listFoodIds(listWeekItems([day])).map(getStaple);
      expect(staples.filter(({ category }) => category === 'powder').length).toBeLessThanOrEqual(1);
    }
  });

  test('consecutive meals have different proteins', () => {
    for (const day of days) {
      const proteinIds = listFoodIds(
        listWeekItems([day]).filter(({ group }) => group === 'protein'),
      );
      expect(proteinIds.filter((foodId, index) => foodId === proteinIds[index - 1])).toEqual([]);
    }
  });

  test('the foods of a meal share a dish', () => {
    for (const { items } of listWeekMeals(days)) {
      const dishLists = items.map(({ foodId }) => getStaple(foodId).selection?.dishes);
      expect(intersection(...dishLists)).not.toEqual([]);
    }
  });

  test('the first meal has only breakfast foods', () => {
    const firstMeals = listWeekMeals(days).filter(({ index }) => index === 0);

    for (const { foodId } of firstMeals.flatMap(({ items }) => items)) {
      expect(getStaple(foodId).selection?.mealTypes).toContain('breakfast');
    }
  });

  test.each([
    ['eggs', /egg/],
    ['salmon', /salmon/],
    ['beef', /beef|sirloin/],
  ])('most weeks have %s', (_, foodIdPattern) => {
    const matchingWeeks = weeks.filter((week) => countItems(week, foodIdPattern) > 0);

    expect(matchingWeeks.length).toBeGreaterThan(weeks.length / 2);
  });

  test('under 5% of days have avocado more than once', () => {
    const matchingDays = days.filter((day) => countItems([day], /^avocado$/) > 1);

    expect(matchingDays.length).toBeLessThan(days.length * 0.05);
  });
});

test('serves canned tuna on under a quarter of days without dairy and gluten', () => {
  const profile = createProfile({ foodPreferences: { exclusions: ['dairy', 'gluten'] } });

  const days = createTenWeeks(profile).flat();

  expect(countItems(days, /canned-tuna/)).toBeLessThan(days.length / 4);
});

describe('over the whole valid range of profiles', () => {
  const profiles = fc.sample(profileArbitrary, { seed: 1, numRuns: 60 });
  const days = profiles.flatMap((profile) => createGeneratedWeek(profile));

  test('a day satisfies planDaySchema', () => {
    expect(planDaySchema.array().safeParse(days).error).toBeUndefined();
  });

  test.each(['proteinG', 'carbG', 'fatG'] as const)('%s of the meals sums to the day', (macro) => {
    for (const day of days) expect(sumBy(day.meals, macro)).toBe(day[macro]);
  });

  test('a meal has one staple of each group', () => {
    for (const { items } of listWeekMeals(days)) {
      expect(items.map(({ foodId }) => getStaple(foodId).group)).toEqual(FOOD_GROUPS);
    }
  });

  test('grams are a multiple of 5 from 5 to 2,000', () => {
    const invalidItems = listWeekItems(days).filter(
      ({ grams }) => grams % 5 !== 0 || grams < 5 || grams > 2000,
    );

    expect(invalidItems).toEqual([]);
  });
});

test('selects no excluded food under any preferences', () => {
  fc.assert(
    fc.property(profileArbitrary, foodPreferencesArbitrary, (profile, foodPreferences) => {
      const items = listWeekItems(createGeneratedWeek({ ...profile, foodPreferences }));

      expect(items.filter(({ foodId }) => !isFoodAllowed(foodId, foodPreferences))).toEqual([]);
    }),
    { seed: 1 },
  );
});
