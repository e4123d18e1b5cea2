import { FIRST_DAY, TEN_WEEKS_INTO_PREP, test } from '../support/fixtures';

test('Summary before a meal', async ({ openApp, captureScreen }) => {
  await openApp({ scenario: TEN_WEEKS_INTO_PREP, isPro: true });
  await captureScreen('summary');
});

test('Summary with an overdue meal after training', async ({ openApp, captureScreen }) => {
  await openApp({
    scenario: { ...FIRST_DAY, profile: { trainingWeekdays: [0], trainingTime: '08:30' } },
    time: '2027-03-08T10:40:00+01:00',
  });
  await captureScreen('summary-overdue');
});

test('Summary after the last meal', async ({ openApp, captureScreen }) => {
  await openApp({
    scenario: { ...FIRST_DAY, adherenceShare: 1 },
    time: '2027-03-08T21:00:00+01:00',
  });
  await captureScreen('summary-day-complete');
});
