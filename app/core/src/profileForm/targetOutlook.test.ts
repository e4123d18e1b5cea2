import type { ProfileInput } from '../profile';
import { createProfile, MONDAY } from '../testing/createProfile';
import { calculateTargetOutlook, suggestTargets } from './targetOutlook';

function createInput(overrides: Partial<ProfileInput>) {
  return { profile: createProfile(overrides), weightKg: 85, date: MONDAY };
}

function getSuggestions(overrides: Partial<ProfileInput>) {
  const input = createInput(overrides);
  const outlook = calculateTargetOutlook(input);
  return outlook && suggestTargets(outlook, input);
}

describe('calculateTargetOutlook', () => {
  test.each([
    [80, 'onPlan'],
    [77.5, 'needsCheckIns'],
    [70, 'unreachable'],
  ])('%d kg in 12 weeks is %s', (targetWeightKg, expectedStatus) => {
    expect(calculateTargetOutlook(createInput({ targetWeightKg }))?.status).toBe(expectedStatus);
  });

  test.each([
    [1.375, true],
    [1.55, false],
  ] as const)('at activity %d, isAtCalorieFloor is %p', (activity, isAtCalorieFloor) => {
    const outlook = calculateTargetOutlook(createInput({ targetWeightKg: 70, activity }));

    expect(outlook).toMatchObject({ isAtCalorieFloor });
  });

  test('a diet break does not count as the calorie floor', () => {
    const input = createInput({ targetWeightKg: 70, dietBreakStartDates: [MONDAY] });

    expect(calculateTargetOutlook(input)).toMatchObject({ isAtCalorieFloor: false });
  });

  test.each([null, 85])('returns null for targetWeightKg %p', (targetWeightKg) => {
    expect(calculateTargetOutlook(createInput({ targetWeightKg }))).toBeNull();
  });
});

describe('suggestTargets', () => {
  test.each(['targetWeightKg', 'targetDate'] as const)('the suggested %s is reachable', (field) => {
    const suggestions = getSuggestions({ targetWeightKg: 70 });

    const input = createInput({ targetWeightKg: 70, [field]: suggestions?.[field] });

    expect(calculateTargetOutlook(input)?.status).toBe('needsCheckIns');
  });

  test('suggests nothing while a safety limit suspends the deficit', () => {
    const suggestions = getSuggestions({ targetWeightKg: 70, birthDate: '2011-01-15' });

    expect(suggestions).toEqual({ targetWeightKg: null, targetDate: null });
  });
});
