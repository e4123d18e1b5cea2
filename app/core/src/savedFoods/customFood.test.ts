import { createCustomFood, toFoodLabel } from './customFood';
import { findEnergyWarning, foodLabelSchema, type FoodLabel } from './foodLabel';
import { savedFoodSchema } from './savedFood';

const METADATA = { id: 'custom-1', barcode: null, cachedAt: '2027-03-08T06:00:00.000Z' };
const WHEY_LABEL: FoodLabel = {
  name: 'Vanilla whey',
  brand: '',
  basis: 'perServing',
  basisUnit: 'g',
  servingDescription: '1 scoop',
  servingGrams: 30,
  kcal: 120,
  protein: 24,
  carb: 3,
  fat: 1.5,
};

function listIssues(overrides: Partial<FoodLabel>): string[] {
  const { error } = foodLabelSchema.safeParse({ ...WHEY_LABEL, ...overrides });
  return error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];
}

describe('createCustomFood', () => {
  test('converts a label per serving to 100 g', () => {
    const { per100g } = createCustomFood(WHEY_LABEL, METADATA);

    expect(per100g).toEqual({ kcal: 400, protein: 80, carb: 10, fat: 5 });
  });

  test('does not scale a label per 100 g by its serving', () => {
    const { per100g } = createCustomFood({ ...WHEY_LABEL, basis: 'per100' }, METADATA);

    expect(per100g.protein).toBe(24);
  });

  test('classifies the food by its macros per 100 g', () => {
    const label = { ...WHEY_LABEL, servingGrams: 5, kcal: 16, protein: 4, carb: 0, fat: 0 };

    expect(createCustomFood(label, METADATA).group).toBe('protein');
  });

  test('returns a valid saved food that keeps its barcode', () => {
    const food = createCustomFood(WHEY_LABEL, { ...METADATA, barcode: '00012345678905' });

    expect(savedFoodSchema.parse(food)).toMatchObject({ brand: null, barcode: '00012345678905' });
  });
});

test('toFoodLabel restores the typed figures', () => {
  const label = { ...WHEY_LABEL, servingGrams: 31.7 };

  expect(toFoodLabel(createCustomFood(label, METADATA))).toEqual(label);
});

describe('foodLabelSchema', () => {
  test.each<[Partial<FoodLabel>, string]>([
    [{ name: '  ' }, 'name: required'],
    [{ brand: 'x'.repeat(81) }, 'brand: textTooLong'],
    [{ servingGrams: null }, 'servingGrams: required'],
    [{ servingGrams: 0 }, 'servingGrams: servingOutOfRange'],
    [{ protein: NaN }, 'protein: required'],
    [{ carb: -1 }, 'carb: negativeAmount'],
    [{ protein: 80 }, 'fat: macrosExceedWeight'],
    [{ kcal: 400 }, 'kcal: kcalExceedsWeight'],
  ])('rejects %p with %s', (overrides, expectedIssue) => {
    expect(listIssues(overrides)).toEqual([expectedIssue]);
  });

  test.each<[string, Partial<FoodLabel>]>([
    ['oil with rounded figures', { servingGrams: 13.5, kcal: 130, protein: 0, carb: 0, fat: 14 }],
    ['syrup per 100 ml', { basis: 'per100', basisUnit: 'ml', kcal: 430, protein: 0, carb: 115 }],
    ['a drink without calories', { kcal: 0, protein: 0, carb: 0, fat: 0 }],
  ])('accepts %s', (_, overrides) => {
    expect(listIssues(overrides)).toEqual([]);
  });
});

test.each([
  [130, null],
  [502, 'kcalLooksLikeKilojoules'],
  [220, 'kcalAboveMacros'],
  [12, 'kcalBelowMacros'],
])('findEnergyWarning for %d kcal against 122 kcal of macros is %s', (kcal, expectedCode) => {
  expect(findEnergyWarning({ ...WHEY_LABEL, kcal })).toBe(expectedCode);
});
