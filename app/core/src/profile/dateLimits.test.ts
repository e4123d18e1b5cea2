import { addDays, calculateAgeYears } from '../calendar';
import { getEarliestTargetDate, getLatestBirthDate } from './dateLimits';

test('the earliest target date is 14 days ahead', () => {
  expect(getEarliestTargetDate('2027-12-25')).toBe('2028-01-08');
});

test.each(['2027-03-08', '2028-02-29'])(
  'on %s, a later birth date than the latest is under 16',
  (today) => {
    const birthDate = getLatestBirthDate(today);

    expect(calculateAgeYears(birthDate, today)).toBe(16);
    expect(calculateAgeYears(addDays(birthDate, 1), today)).toBe(15);
  },
);
