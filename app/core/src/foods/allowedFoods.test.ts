import { foodPreferencesSchema, type FoodPreferences } from '../profile';
import { findUnworkableGroups, isFoodAllowed } from './allowedFoods';
import { STAPLES } from './stapleCatalog';

function createPreferences(overrides: Partial<FoodPreferences>): FoodPreferences {
  return foodPreferencesSchema.parse(overrides);
}

function listAllowedIds(overrides: Partial<FoodPreferences>): string[] {
  const foodPreferences = createPreferences(overrides);
  return STAPLES.map(({ id }) => id).filter((id) => isFoodAllowed(id, foodPreferences));
}

describe('isFoodAllowed', () => {
  test('allows every staple by default', () => {
    expect(listAllowedIds({})).toHaveLength(STAPLES.length);
  });

  test.each<[Partial<FoodPreferences>, RegExp]>([
    [{ diet: 'pescatarian' }, /chicken|turkey|beef|pork|ham|bacon|sirloin|lamb|venison|bison/],
    [{ diet: 'vegetarian' }, /chicken|beef|salmon|tuna|cod|shrimp|sardine|crab|parmesan|pesto/],
    [{ diet: 'vegan' }, /chicken|salmon|eggs|egg-|yogurt|cheese|whey|casein|honey|mayo|^butter$/],
    [{ exclusions: ['dairy'] }, /yogurt|cheese|cheddar|feta|skyr|whey|casein|skim|pesto|^butter$/],
    [{ exclusions: ['egg'] }, /eggs|egg-|mayonnaise/],
    [{ exclusions: ['gluten'] }, /\bwheat|bread|bagel|^oat|^pasta|seitan|barley|couscous|bulgur/],
    [{ exclusions: ['fish'] }, /salmon|tuna|albacore|cod|tilapia|trout|sardine|mackerel/],
    [{ exclusions: ['shellfish'] }, /shrimp|scallop|crab/],
    [{ exclusions: ['peanut'] }, /peanut/],
    [{ exclusions: ['treeNut'] }, /almond|walnut|cashew|pecan|pistachio|hazelnut|brazil|pesto/],
    [{ exclusions: ['soy'] }, /soy|tofu|tempeh|edamame/],
    [{ exclusions: ['sesame'] }, /sesame|tahini|hummus/],
    [{ exclusions: ['pork'] }, /pork|ham|bacon/],
    [{ exclusions: ['redMeat'] }, /beef|sirloin|flank|eye-of-round|lamb|venison|bison|pork/],
  ])('%j rejects the staples that match %s', (overrides, idPattern) => {
    expect(listAllowedIds(overrides).filter((id) => idPattern.test(id))).toEqual([]);
  });

  test('allows fish on a pescatarian diet', () => {
    expect(listAllowedIds({ diet: 'pescatarian' })).toContain('salmon-cooked');
  });

  test('rejects the counterpart of an excluded food', () => {
    expect(listAllowedIds({ excludedFoodIds: ['cod-raw'] })).not.toContain('cod-cooked');
  });

  test('applies no diet to a food that is not a staple', () => {
    expect(isFoodAllowed('custom-1', createPreferences({ diet: 'vegan' }))).toBe(true);
  });

  test('rejects a food that is not a staple by its id', () => {
    expect(isFoodAllowed('custom-1', createPreferences({ excludedFoodIds: ['custom-1'] }))).toBe(
      false,
    );
  });
});

describe('findUnworkableGroups', () => {
  test('returns no group for a vegan diet', () => {
    expect(findUnworkableGroups(createPreferences({ diet: 'vegan' }))).toEqual([]);
  });

  test('returns protein if only a powder remains', () => {
    const foodPreferences = createPreferences({
      diet: 'vegan',
      exclusions: ['soy', 'gluten', 'peanut'],
    });

    expect(findUnworkableGroups(foodPreferences)).toEqual(['protein']);
  });

  test('returns a group whose foods are all excluded', () => {
    const excludedFoodIds = STAPLES.filter(({ group }) => group === 'fat').map(({ id }) => id);

    expect(findUnworkableGroups(createPreferences({ excludedFoodIds }))).toEqual(['fat']);
  });
});
