import { classifyFood } from './classifyFood';

test.each([
  ['whole egg', 'protein', { protein: 12.6, carb: 0.7, fat: 9.5 }],
  ['salmon', 'protein', { protein: 20.4, carb: 0, fat: 13.4 }],
  ['85% lean beef', 'protein', { protein: 18.6, carb: 0, fat: 15 }],
  ['lentils', 'carb', { protein: 9, carb: 20.1, fat: 0.4 }],
  ['broccoli', 'carb', { protein: 2.8, carb: 6.6, fat: 0.4 }],
  ['skim milk', 'carb', { protein: 3.4, carb: 5, fat: 0.1 }],
  ['diet soda', 'carb', { protein: 0, carb: 0, fat: 0 }],
  ['cheddar', 'fat', { protein: 22.9, carb: 3.4, fat: 33.3 }],
  ['chia seeds', 'fat', { protein: 16.5, carb: 42.1, fat: 30.7 }],
])('classifies %s as %s', (_name, expectedGroup, per100g) => {
  expect(classifyFood(per100g)).toBe(expectedGroup);
});
