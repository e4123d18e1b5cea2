import { createProfile, MONDAY } from '../testing/createProfile';
import { findTrainingMeal } from './trainingMeal';

test('returns the first meal after training on a later weekday', () => {
  const profile = createProfile({ trainingWeekdays: [4], trainingTime: '07:30' });

  const meal = findTrainingMeal({ profile, weightKg: 85, date: MONDAY });

  expect(meal).toMatchObject({ time: '10:00', trainingRole: 'postTraining' });
});

test('returns undefined without a training day', () => {
  expect(
    findTrainingMeal({ profile: createProfile(), weightKg: 85, date: MONDAY }),
  ).toBeUndefined();
});
