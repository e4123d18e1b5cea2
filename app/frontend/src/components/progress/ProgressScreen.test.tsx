import { toInstant } from '@macrocycle/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import {
  enterText,
  FIRST_DAY,
  MONDAY,
  pickValue,
  pressButton,
  pressControl,
  pressElement,
  renderApp,
  restartApp,
  resumeApp,
} from '@/testing';
import { setTimeZone } from '@/testing/timeZone';

const EMPTY_STATE_TEXT = 'Log your weight to see trends.';
const TEN_DAYS_OF_FAST_LOSS = {
  ...FIRST_DAY,
  elapsedDayCount: 10,
  weeklyLossKg: 2,
  adherenceShare: 1,
};

function openWeightSheet() {
  return pressElement(screen.getAllByRole('button', { name: 'Log weight' })[0]);
}

async function logWeight(text: string, date?: string) {
  await openWeightSheet();
  await enterText('Weight', text);
  if (date) await pickValue('Date', date);
  await pressButton('Save');
}

describe('charts', () => {
  test('without a weight, shows the empty state beside the chart of logged meals', async () => {
    await renderApp({ url: '/progress', scenario: { ...FIRST_DAY, adherenceShare: 1 } });

    expect(screen.getByText(EMPTY_STATE_TEXT)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Macros chart/)).toBeOnTheScreen();
  });

  test('the period limits the weigh-ins on the chart', async () => {
    await renderApp({ url: '/progress', scenario: TEN_DAYS_OF_FAST_LOSS });

    await pressControl('radio', '7 days');

    expect(screen.getByLabelText(/^Weight chart, 7 days: 7 weigh-ins/)).toBeOnTheScreen();
  });

  test('the weekly rate omits a weigh-in during a diet break', async () => {
    const profile = { dietBreakStartDates: ['2027-03-04'] };
    await renderApp({ url: '/progress', scenario: { ...FIRST_DAY, profile } });
    await logWeight('85', '2027-02-22');
    await logWeight('84.5', '2027-03-01');

    await logWeight('86', MONDAY);

    expect(screen.getByLabelText(/^Losing 0.5\skg a week/)).toBeOnTheScreen();
  });

  test('a screen reader steps back through the days', async () => {
    await renderApp({ url: '/progress', scenario: TEN_DAYS_OF_FAST_LOSS });
    const chart = screen.getByLabelText(/^Macros chart/);

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(chart).toHaveAccessibilityValue({ text: /^Sunday, March 7: [\d,]+ of [\d,]+ kcal/ });
  });

  test('a weight logged on May 2 in Berlin stays on May 2 in Los Angeles', async () => {
    setTimeZone('Europe/Berlin');
    const services = await renderApp({ url: '/progress', now: toInstant('2027-05-02', '07:00') });
    await logWeight('84');

    setTimeZone('America/Los_Angeles');
    await restartApp(services, { url: '/progress' });

    expect(screen.getByLabelText(/1 weigh-in, 84.0 kg on May 2\./)).toBeOnTheScreen();
  });
});

describe('the weight sheet', () => {
  test('blocks 20 kg with a range error', async () => {
    await renderApp({ url: '/progress' });

    await logWeight('20');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a weight between 35 and 250 kg.');
    expect(screen.getByText(EMPTY_STATE_TEXT)).toBeOnTheScreen();
  });

  test('blocks a future date', async () => {
    await renderApp({ url: '/progress' });

    await logWeight('84', '2027-03-09');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose today or an earlier date.');
  });

  test('saves " 82,5 " as 82.5 kg', async () => {
    await renderApp({ url: '/progress' });

    await logWeight(' 82,5 ');

    expect(screen.getByText('82.5 kg')).toBeOnTheScreen();
  });

  test('is prefilled with the last weight in the locale and units of the user', async () => {
    jest.requireMock('expo-localization').useLocales.mockReturnValue([{ languageTag: 'de-DE' }]);
    await renderApp({
      url: '/progress',
      scenario: { ...FIRST_DAY, profile: { units: 'imperial' } },
    });
    await logWeight('233');

    await openWeightSheet();

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('233,0');
  });
});

describe('insights', () => {
  test('85 kg and, a week later, 83.5 kg is an early estimate of losing too fast', async () => {
    await renderApp({
      url: '/progress',
      scenario: { ...FIRST_DAY, adherenceShare: 1 },
      isPro: true,
    });
    await logWeight('85', '2027-03-01');

    await logWeight('83.5', MONDAY);

    expect(screen.getByText('Losing too fast')).toBeOnTheScreen();
    expect(screen.getByText(/^Losing 1.5 kg \(1.8%\) a week/)).toBeOnTheScreen();
    expect(screen.getByText('Early estimate')).toBeOnTheScreen();
  });

  test.each([
    { name: 'the health goal', profile: { goal: 'health' }, expectedText: /fine with no deadline/ },
    {
      name: 'maintenance',
      profile: { birthDate: '2010-01-01' },
      expectedText: /your plan has no deficit/,
    },
  ] as const)(
    'an unchanged weight has its own wording for $name',
    async ({ profile, expectedText }) => {
      await renderApp({
        url: '/progress',
        scenario: { ...FIRST_DAY, adherenceShare: 1, profile },
        isPro: true,
      });
      await logWeight('85', '2027-03-01');

      await logWeight('85', MONDAY);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('Summary shows a daily repeat once, with its first date', async () => {
    await renderApp({ scenario: TEN_DAYS_OF_FAST_LOSS, isPro: true });

    expect(screen.getAllByText('Losing too fast')).toHaveLength(1);
    expect(screen.getByText(/^Since Mar 5/)).toBeOnTheScreen();
  });

  test('an insight of an earlier day is dated', async () => {
    await renderApp({ scenario: TEN_DAYS_OF_FAST_LOSS, isPro: true });

    await resumeApp(toInstant('2027-03-10', '06:10'));

    expect(screen.getByText(/^Mar 5 to Mar 8/)).toBeOnTheScreen();
  });

  test.each(['/', '/progress'])(
    'without an entitlement, the card on %s opens the paywall',
    async (url) => {
      await renderApp({ url, scenario: TEN_DAYS_OF_FAST_LOSS });
      expect(screen.queryByText('Losing too fast')).not.toBeOnTheScreen();

      await pressButton(/See what your numbers say/);

      expect(routerScreen.getPathname()).toBe('/paywall');
    },
  );
});

describe('the weigh-in card', () => {
  test('disappears when today has an entry', async () => {
    await renderApp();

    await pressButton(/Log today's weight/);
    await pressButton('Save');

    expect(screen.queryByText("Log today's weight")).not.toBeOnTheScreen();
  });

  test("after an absence, asks for a weight that updates today's targets", async () => {
    await renderApp();
    await resumeApp(toInstant('2027-04-07', '06:10'));
    expect(screen.getByText(/targets still come from your last weight, 85.0 kg/)).toBeOnTheScreen();

    await logWeight('80');

    expect(screen.getByLabelText('Protein: 0 of 176 g')).toBeOnTheScreen();
  });
});
