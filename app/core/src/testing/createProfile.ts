import { profileSchema, type Profile, type ProfileInput } from '../profile';

/** The Monday on which the reference profile is created. */
export const MONDAY = '2027-03-08';

/** Returns the reference profile (male, 30, 180 cm, 85 kg, 12 weeks from a show) with `overrides`. */
export function createProfile(overrides: Partial<ProfileInput> = {}): Profile {
  return profileSchema.parse({
    goal: 'competition',
    targetDate: '2027-05-31',
    sex: 'male',
    birthDate: '1997-01-15',
    heightCm: 180,
    startWeightKg: 85,
    bodyFatPct: null,
    activity: 1.55,
    mealsPerDay: 5,
    wakeTime: '06:00',
    sleepTime: '22:00',
    units: 'metric',
    createdAt: `${MONDAY}T06:00:00`,
    ...overrides,
  });
}
