import { screen } from 'expo-router/testing-library';

import { runAction } from '@/actions/action';
import { regeneratePlan } from '@/actions/planGeneration';
import { logWeight } from '@/actions/weightEntries';
import {
  advanceTime,
  FIRST_DAY,
  MONDAY,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '@/testing';
import { UNREACHABLE_TARGET } from '@/testing/planScenarios';

test("explains that a later weigh-in has not changed this week's targets", async () => {
  const services = await renderApp();
  await runAction(services.database, logWeight, { date: MONDAY, weightKg: 83 });

  await restartApp(services, { url: '/plan' });

  expect(screen.getByText(/planned at 85\.0\skg.*now 83\.0\skg/)).toBeOnTheScreen();
});

test('updates the week on request after its weigh-in is corrected', async () => {
  const services = await renderApp();
  await runAction(services.database, logWeight, { date: MONDAY, weightKg: 93 });
  await runAction(services.database, regeneratePlan, undefined);
  await runAction(services.database, logWeight, { date: MONDAY, weightKg: 83 });
  await restartApp(services, { url: '/plan' });

  await pressButton("Update this week's meals");

  expect(screen.queryByText(/no longer applies/)).not.toBeOnTheScreen();
});

test('states the reachable weight and date of an unreachable target without an entitlement', async () => {
  await renderApp({ url: '/plan', scenario: UNREACHABLE_TARGET });

  expect(screen.getByText(/reach 76\.7\skg on the day, or 72\.0\skg by Dec/)).toBeOnTheScreen();
});

test('lists the weeks for the selected day type', async () => {
  await renderApp({ url: '/plan' });

  await pressControl('radio', 'High');

  expect(screen.getByText(/^2,489\skcal$/)).toBeOnTheScreen();
});

test('a double tap starts a diet break, which Summary shows', async () => {
  await renderApp({ url: '/plan' });

  await pressButton('Start a diet break');
  await pressButton('End the break today');
  await pressButton('Back');

  expect(screen.getByText('At maintenance through Sun, Mar 14')).toBeOnTheScreen();
});

test('ending a diet break restores the deficit', async () => {
  await renderApp({ url: '/plan' });
  await pressButton('Start a diet break');
  await advanceTime(1000);

  await pressButton('End the break today');

  expect(screen.getByText('Less 20% to lose fat')).toBeOnTheScreen();
});

describe('Summary', () => {
  const FINISHED_PREP = { ...FIRST_DAY, elapsedDayCount: 15, weeklyLossKg: 1 };

  test('marks the target date', async () => {
    await renderApp({ scenario: { ...FINISHED_PREP, remainingDayCount: 0 } });

    expect(screen.getByText("It's show day")).toBeOnTheScreen();
  });

  test('a final weight logged 10 days after the target date gives a result', async () => {
    await renderApp({ scenario: { ...FINISHED_PREP, remainingDayCount: -10, weeklyLossKg: null } });

    await pressButton('Log final weight');
    await pressButton('Save');

    expect(screen.getByText('Finish')).toBeOnTheScreen();
  });

  test('shows the result and asks for the next goal after the target date', async () => {
    await renderApp({ scenario: { ...FINISHED_PREP, remainingDayCount: -1 } });
    expect(screen.getByText('Lost')).toBeOnTheScreen();

    await pressButton('Set your next goal');

    expect(screen).toHavePathname('/profile');
  });
});
