import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import type { MacroTargets } from '../plan/planDay';
import type { Profile } from '../profile';
import { createProfile, MONDAY } from '../testing/createProfile';
import { profileArbitrary } from '../testing/profileArbitrary';
import { calculateDayTargets } from './energyPlan';
import { splitMealTargets } from './mealTargets';
import { calculateMealTimes } from './mealTimes';

const HIGH_DAY: MacroTargets = { proteinG: 187, carbG: 343, fatG: 42 };
const HIGH_CARB_MEAL_CARB_G = 94;

function splitMonday(profile: Profile, dayTargets = HIGH_DAY) {
  const mealTimes = calculateMealTimes(profile);
  return splitMealTargets({ profile, date: MONDAY, dayTargets, mealTimes });
}

test('splits protein equally and gives the remainder to the earlier meals', () => {
  expect(splitMonday(createProfile()).map((meal) => meal.proteinG)).toEqual([38, 38, 37, 37, 37]);
});

test('weights carbs by 1.5 in the meal nearest the middle of the waking day', () => {
  expect(splitMonday(createProfile()).map((meal) => meal.carbG)).toEqual([63, 62, 94, 62, 62]);
});

test('weights fat by 0.5 in the high-carb meal', () => {
  expect(splitMonday(createProfile()).map((meal) => meal.fatG)).toEqual([10, 9, 5, 9, 9]);
});

test('selects the earlier of two meals that are equally near the middle', () => {
  // The middle is 12:30, between the meals at 10:30 and 14:30.
  const profile = createProfile({ sleepTime: '19:00', mealsPerDay: 3 });

  expect(splitMonday(profile).map((meal) => meal.carbG)).toEqual([98, 147, 98]);
});

test('splits a night shift like a day of the same length', () => {
  const profile = createProfile({ wakeTime: '15:00', sleepTime: '07:00' });

  expect(splitMonday(profile)).toEqual(splitMonday(createProfile()));
});

test.each([
  ['05:30', 0, 'postTraining'],
  ['07:00', 1, 'postTraining'],
  ['17:00', 4, 'postTraining'],
  ['21:00', 4, 'preTraining'],
  ['22:30', 4, 'preTraining'],
])(
  'training at %s makes index %i the high-carb meal, as %s',
  (trainingTime, index, trainingRole) => {
    const meals = splitMonday(createProfile({ trainingWeekdays: [0], trainingTime }));

    expect(meals[index]).toMatchObject({ carbG: HIGH_CARB_MEAL_CARB_G, trainingRole });
    expect(meals.filter((meal) => meal.trainingRole !== null)).toHaveLength(1);
  },
);

test('selects a meal after midnight for training before midnight', () => {
  const profile = createProfile({
    wakeTime: '15:00',
    sleepTime: '07:00',
    trainingWeekdays: [0],
    trainingTime: '23:30',
  });

  expect(splitMonday(profile)[3]?.trainingRole).toBe('postTraining');
});

test('keeps the high-carb meal when another meal is moved nearer the middle', () => {
  const profile = createProfile();
  const mealTimes = ['06:30', '14:00', '15:00', '17:00', '20:30'];

  const meals = splitMealTargets({ profile, date: MONDAY, dayTargets: HIGH_DAY, mealTimes });

  expect(meals).toEqual(splitMonday(profile));
});

test('ignores the training time on a rest day', () => {
  expect(splitMonday(createProfile({ trainingWeekdays: [1] }))).toEqual(
    splitMonday(createProfile()),
  );
});

test('meal targets sum to the day for every valid profile', () => {
  fc.assert(
    fc.property(profileArbitrary, (profile) => {
      const weightKg = profile.startWeightKg;
      const dayTargets = calculateDayTargets({ profile, weightKg, date: MONDAY });
      const meals = splitMonday(profile, dayTargets);

      for (const macro of ['proteinG', 'carbG', 'fatG'] as const) {
        expect(sumBy(meals, macro)).toBe(dayTargets[macro]);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
