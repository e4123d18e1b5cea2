import { addDays } from '../calendar';
import { createProfile, MONDAY } from '../testing/createProfile';
import { createProfileFormSchema, type ProfileFormContext } from './formSchema';
import { createOnboardingValues, toProfileFormValues, type ProfileFormValues } from './formValues';
import { parseBodyFatInput, parseHeightInput, parseWeightInput } from './measurementInput';

type Changes = Partial<ProfileFormValues>;

const PROFILE = createProfile({ targetDate: '2027-05-31', targetWeightKg: 78 });
const VALID_VALUES = toProfileFormValues(PROFILE, 85, (value, digits) => value.toFixed(digits));
const ONBOARDING: ProfileFormContext = { today: MONDAY, storedProfile: null };

function parseForm(changes: Changes, context = ONBOARDING) {
  return createProfileFormSchema(context).safeParse({ ...VALID_VALUES, ...changes });
}

function getErrors(changes: Changes, context = ONBOARDING) {
  const issues = parseForm(changes, context).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

function parseKg(text: string) {
  return parseWeightInput(text, 'metric');
}

test('reports every unanswered question at once', () => {
  expect(getErrors(createOnboardingValues('metric'))).toEqual({
    targetDate: 'targetDateMissing',
    sex: 'sexMissing',
    birthDate: 'birthDateMissing',
    height: 'heightOutOfRange',
    weight: 'weightOutOfRange',
    activity: 'activityMissing',
  });
});

test.each<[string, Changes]>([
  ['a target date 14 days ahead', { targetDate: addDays(MONDAY, 14) }],
  ['a 16th birthday today', { birthDate: '2011-03-08' }],
  ['6 hours awake', { sleepTime: '12:00' }],
  ['sleep after midnight', { wakeTime: '15:00', sleepTime: '07:00' }],
  ['blank optional fields', { targetWeight: parseKg(' '), bodyFat: parseBodyFatInput(' ') }],
])('accepts %s', (_, changes) => {
  expect(getErrors(changes)).toEqual({});
});

test.each<[string, Changes]>([
  ['targetDateTooEarly', { targetDate: addDays(MONDAY, 13) }],
  ['targetDateTooLate', { targetDate: '2030-03-09' }],
  ['birthDateTooLate', { birthDate: '2011-03-09' }],
  ['birthDateTooEarly', { birthDate: '1897-01-15' }],
  ['weightOutOfRange', { targetWeight: parseKg('7') }],
  ['notBelowCurrentWeight', { targetWeight: parseKg('85') }],
  ['belowMinBmi', { targetWeight: parseKg('59.9') }],
  ['bodyFatOutOfRange', { bodyFat: parseBodyFatInput('0.15') }],
  ['awakeTimeTooShort', { sleepTime: '11:59' }],
  ['awakeTimeTooShort', { sleepTime: '06:00' }],
])('reports %s for %j', (expectedError, changes) => {
  const [fieldName] = Object.keys(changes);

  expect(getErrors(changes)).toEqual({ [fieldName]: expectedError });
});

test.each([
  ['5.11', '', 'feetAndInchesMalformed'],
  ['5', '12', 'feetAndInchesMalformed'],
  ['8', '0', 'heightOutOfRange'],
])('reports "%s" ft "%s" in as %s', (feet, inches, expectedError) => {
  const height = parseHeightInput({ cm: '', feet, inches }, 'imperial');

  expect(getErrors({ units: 'imperial', height })).toEqual({ height: expectedError });
});

test('the health goal discards the targets without validating them', () => {
  const { data } = parseForm({ goal: 'health', targetDate: MONDAY, targetWeight: parseKg('abc') });

  expect(data).toMatchObject({ targetDate: null, targetWeightKg: null });
});

describe('with a stored profile', () => {
  const lastWeek = { today: '2027-05-28', storedProfile: PROFILE };
  const afterTargetDate = { today: '2027-06-03', storedProfile: PROFILE };

  test.each([lastWeek, afterTargetDate])(
    'accepts the unchanged target date on $today',
    (context) => {
      expect(getErrors({ activity: 1.9 }, context)).toEqual({});
    },
  );

  test('validates a changed target date', () => {
    const errors = getErrors({ targetDate: '2027-06-01' }, lastWeek);

    expect(errors).toEqual({ targetDate: 'targetDateTooEarly' });
  });

  test('accepts an unchanged target weight that has been reached', () => {
    expect(getErrors({ weight: parseKg('77') }, lastWeek)).toEqual({});
  });

  test('the next goal needs a new target date', () => {
    const errors = getErrors({ goal: 'event' }, afterTargetDate);

    expect(errors).toEqual({ targetDate: 'targetDateTooEarly' });
  });

  test('the next goal cannot keep a target weight that has been reached', () => {
    const errors = getErrors({ targetDate: '2027-10-01', weight: parseKg('77') }, afterTargetDate);

    expect(errors).toEqual({ targetWeight: 'notBelowCurrentWeight' });
  });
});
