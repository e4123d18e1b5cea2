import { convertToKg, type ProfileInput } from '@macrocycle/core';
import { screen } from '@testing-library/react-native';

import { getActivePlan, runAction } from '@/actions/action';
import {
  enterText,
  FIRST_DAY,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
  selectMenuItem,
  type TestServices,
} from '@/testing';
import { BEHIND_PACE } from '@/testing/planScenarios';

function openEditor(url: string, profile?: Partial<ProfileInput>) {
  return renderApp({ url, scenario: { ...FIRST_DAY, profile } });
}

function readActivePlan({ database }: TestServices) {
  return runAction(database, getActivePlan, undefined);
}

describe('profile', () => {
  test('shows the new targets and their safety limit before saving', async () => {
    await openEditor('/profile?tab=body');
    await enterText('Current weight', '55');

    await pressButton('Review changes');

    expect(screen.getAllByLabelText(/^121 g protein/)).toHaveLength(3);
    expect(screen.getByText(/below the healthy range/)).toBeOnTheScreen();
  });

  test('returns to the regenerated plan after saving', async () => {
    const { nativeControls } = await openEditor('/profile');
    await pressControl('radio', 'Body');
    await enterText('Current weight', '80');
    await pressButton('Review changes');

    await pressButton('Update my plan');

    expect(screen.getByLabelText('Protein: 0 of 176 g')).toBeOnTheScreen();
    expect(nativeControls.requestConfirmation).not.toHaveBeenCalled();
  });

  test('ten unit switches change neither the weight nor the height', async () => {
    const weightKg = convertToKg(233, 'imperial');
    const profile = { units: 'imperial', startWeightKg: weightKg, heightCm: 182.6 } as const;
    const services = await openEditor('/profile', profile);
    await pressControl('radio', /A special event/);
    await pressControl('radio', 'Body');

    for (let roundTrip = 0; roundTrip < 5; roundTrip += 1) {
      await pressControl('radio', 'Metric');
      await pressControl('radio', 'Imperial');
    }
    expect(screen.getByLabelText('Current weight')).toHaveDisplayValue('233.0');
    await pressButton('Review changes');
    await pressButton('Update my plan');

    expect(await readActivePlan(services)).toMatchObject({
      weightKg,
      profile: { ...profile, goal: 'event' },
    });
  });

  test('forecasts from the weight trend once there is one', async () => {
    await renderApp({ url: '/profile', scenario: BEHIND_PACE });

    expect(screen.getByText('Estimated from your weight trend.')).toBeOnTheScreen();
  });

  test('opens the section that has an error', async () => {
    await openEditor('/profile');
    await pressControl('radio', 'Body');
    await enterText('Height', '18');
    await pressControl('radio', 'Goal');

    await pressButton('Review changes');

    expect(screen.getByText('Enter a height between 120 and 230 cm.')).toBeOnTheScreen();
  });

  test('keeps the edits if the user declines to discard them', async () => {
    const { nativeControls } = await openEditor('/profile');
    nativeControls.requestConfirmation.mockResolvedValue(false);
    await pressControl('radio', /General health/);

    await pressButton('Back');

    expect(screen.getByRole('radio', { name: /General health/ })).toBeChecked();
  });
});

describe('food preferences', () => {
  test('names the group that has no workable food', async () => {
    await openEditor('/food-preferences');

    await pressControl('radio', 'Vegan');
    for (const label of ['Soy', 'Gluten', 'Peanut']) await pressControl('checkbox', label);

    expect(screen.getByText(/no whole food for protein/)).toBeOnTheScreen();
  });

  test('removes a food from the "Never suggest" list', async () => {
    const foodPreferences = { excludedFoodIds: ['chicken-breast-cooked', 'venison-cooked'] };
    const services = await openEditor('/food-preferences', { foodPreferences });

    await pressButton('Allow Chicken breast again');
    await pressButton('Save');

    const { profile } = await readActivePlan(services);
    expect(profile.foodPreferences.excludedFoodIds).toEqual(['venison-cooked']);
  });
});

describe('training', () => {
  test('swaps the day types of two weekdays', async () => {
    await openEditor('/training');

    await selectMenuItem('Swap Monday', 'Swap with Tuesday (Low)');
    await pressButton('Save');

    expect(screen.getByText('Low carb day')).toBeOnTheScreen();
  });

  test('saves the training days and time', async () => {
    const services = await openEditor('/training');

    await pressControl('checkbox', 'Friday');
    await pressControl('checkbox', 'Monday');
    await pickValue('Training time', '07:30');
    await pressButton('Save');

    const { profile } = await readActivePlan(services);
    expect(profile).toMatchObject({ trainingWeekdays: [0, 4], trainingTime: '07:30' });
  });
});
