import { addDays } from '../calendar';
import { createProfile, MONDAY } from '../testing/createProfile';
import { createLinearWeightEntries } from '../testing/weightEntries';
import { calculateForecast, type ForecastInput } from './forecast';

const FIRST_DAY: ForecastInput = {
  profile: createProfile(),
  weightEntries: [],
  checkIns: [],
  today: MONDAY,
};

test('predicts a loss of 1.2 kg in 8 weeks for a sedentary 78 kg woman', () => {
  const profile = createProfile({
    sex: 'female',
    birthDate: '1987-01-15',
    heightCm: 165,
    startWeightKg: 78,
    activity: 1.2,
    targetDate: addDays(MONDAY, 56),
  });

  expect(calculateForecast({ ...FIRST_DAY, profile })).toMatchObject({
    source: 'formula',
    forecastWeightKg: expect.closeTo(76.8, 1),
    weeklyLossKg: expect.closeTo(0.15),
  });
});

test('follows the trend once there is one', () => {
  const weightEntries = createLinearWeightEntries(0.25, 28);

  expect(
    calculateForecast({ ...FIRST_DAY, weightEntries, today: addDays(MONDAY, 28) }),
  ).toMatchObject({
    source: 'trend',
    currentWeightKg: expect.closeTo(84),
    forecastWeightKg: expect.closeTo(82, 1),
  });
});

test('extends the trend from the last weigh-in to today', () => {
  const weightEntries = createLinearWeightEntries(0.25, 28);

  const forecast = calculateForecast({ ...FIRST_DAY, weightEntries, today: addDays(MONDAY, 35) });

  expect(forecast?.currentWeightKg).toBeCloseTo(83.75);
});

test('does not add a change that the trend already reflects', () => {
  const forecast = calculateForecast({
    profile: createProfile({ adjustmentKcal: -150 }),
    checkIns: [{ date: addDays(MONDAY, 21), outcome: 'tooSlow', stepKcal: -150, accepted: true }],
    weightEntries: createLinearWeightEntries(0, 56),
    today: addDays(MONDAY, 56),
  });

  expect(forecast?.forecastWeightKg).toBeCloseTo(85);
});

test('lists the remaining weeks from today', () => {
  expect(calculateForecast({ ...FIRST_DAY, today: '2027-05-19' })?.weeks).toMatchObject([
    { weekNumber: 11, date: '2027-05-19' },
    { weekNumber: 12, date: '2027-05-24' },
  ]);
});

test('derives the macros of a week from its projected weight', () => {
  expect(calculateForecast(FIRST_DAY)?.weeks.at(-1)).toMatchObject({
    weightKg: expect.closeTo(79.1, 1),
    targetsByDayType: { medium: { kcal: 2196, proteinG: 174 } },
  });
});

test('holds the weight during a diet break', () => {
  const profile = createProfile({ dietBreakStartDates: [MONDAY] });

  expect(calculateForecast({ ...FIRST_DAY, profile })?.weeks.slice(0, 2)).toMatchObject([
    { weightKg: 85, isDietBreak: true },
    { weightKg: 85, isDietBreak: false },
  ]);
});

test('splits the week in which a diet break ends', () => {
  const today = addDays(MONDAY, 2);
  const profile = createProfile({ dietBreakStartDates: [today] });

  expect(calculateForecast({ ...FIRST_DAY, profile, today })?.weeks.slice(1, 3)).toMatchObject([
    { weekNumber: 2, date: addDays(MONDAY, 7), isDietBreak: true },
    { weekNumber: 2, date: addDays(MONDAY, 9), isDietBreak: false },
  ]);
});

test('stops at BMI 18.5', () => {
  const profile = createProfile({ startWeightKg: 62 });

  expect(calculateForecast({ ...FIRST_DAY, profile })?.forecastWeightKg).toBeCloseTo(59.9, 1);
});

test.each([
  [null, null],
  [77, 'behind'],
  [78, 'onSchedule'],
  [80, 'ahead'],
])('for a forecast of 78.6 kg and a target of %p, the status is %p', (targetWeightKg, expected) => {
  const profile = createProfile({ targetWeightKg });

  expect(calculateForecast({ ...FIRST_DAY, profile })?.status).toBe(expected);
});

test('equals the current weight on the target date', () => {
  expect(calculateForecast({ ...FIRST_DAY, today: '2027-05-31' })).toMatchObject({
    forecastWeightKg: 85,
    weeklyLossKg: 0,
    weeks: [],
  });
});

test.each([
  ['after the target date', { today: '2027-06-01' }],
  ['for the health goal', { profile: createProfile({ goal: 'health', targetDate: null }) }],
])('is null %s', (_, overrides) => {
  expect(calculateForecast({ ...FIRST_DAY, ...overrides })).toBeNull();
});
