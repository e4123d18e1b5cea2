import range from 'lodash/range';

import {
  convertCmToFeetAndInches,
  convertGramsToOunces,
  convertToKg,
  getDisplayWeightRange,
  IMPERIAL_HEIGHT_RANGE,
  toDisplayWeight,
  toValidHeightCm,
  toValidWeightKg,
} from './units';

test('converts pounds to kilograms unrounded', () => {
  expect(convertToKg(233, 'imperial')).toBeCloseTo(105.68702, 5);
});

test('displays every valid weight in pounds as it was typed', () => {
  const weightsLb = range(772, 5513).map((tenths) => tenths / 10);

  const storedWeightsKg = weightsLb.map((weightLb) =>
    Number(toValidWeightKg(weightLb, 'imperial')),
  );

  expect(storedWeightsKg.map((weightKg) => toDisplayWeight(weightKg, 'imperial'))).toEqual(
    weightsLb,
  );
});

test('displays the weight range in pounds with one decimal', () => {
  expect(getDisplayWeightRange('imperial')).toEqual({ min: 77.2, max: 551.2 });
});

test('stores the displayed maximum in pounds as the maximum in kilograms', () => {
  expect(toValidWeightKg(551.2, 'imperial')).toBe(250);
});

test.each([
  [20, 'metric'],
  [34.9, 'metric'],
  [250.1, 'metric'],
  [77.1, 'imperial'],
  [551.3, 'imperial'],
] as const)('rejects the weight %d in %s units', (weight, units) => {
  expect(toValidWeightKg(weight, units)).toBeNull();
});

test('carries 12 rounded inches into feet', () => {
  expect(convertCmToFeetAndInches(182.6)).toEqual({ feet: 6, inches: 0 });
});

test('stores the displayed imperial height bounds as the metric bounds', () => {
  expect(Object.values(IMPERIAL_HEIGHT_RANGE).map(toValidHeightCm)).toEqual([120, 230]);
});

test.each([
  { feet: 3, inches: 10 },
  { feet: 7, inches: 8 },
])('rejects the height $feet ft $inches in', (height) => {
  expect(toValidHeightCm(height)).toBeNull();
});

test('converts grams to ounces', () => {
  expect(convertGramsToOunces(100)).toBeCloseTo(3.527, 3);
});
