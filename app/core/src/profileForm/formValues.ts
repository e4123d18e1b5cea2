import type { LocalDate, LocalTime } from '../calendar';
import type { ActivityFactor, Goal, Profile, Sex, UnitSystem } from '../profile';
import {
  EMPTY_HEIGHT_INPUT,
  EMPTY_MEASUREMENT_INPUT,
  formatBodyFatInput,
  formatHeightInput,
  formatWeightInput,
  parseWeightInput,
  type FormatNumber,
  type HeightText,
  type MeasurementInput,
} from './measurementInput';

/** The state of the profile form. Null marks an unanswered question. */
export interface ProfileFormValues {
  goal: Goal;
  targetDate: LocalDate | null;
  sex: Sex | null;
  birthDate: LocalDate | null;
  units: UnitSystem;
  height: MeasurementInput<HeightText>;
  weight: MeasurementInput;
  targetWeight: MeasurementInput;
  bodyFat: MeasurementInput;
  activity: ActivityFactor | null;
  mealsPerDay: number;
  wakeTime: LocalTime;
  sleepTime: LocalTime;
}

export type ProfileFieldName = keyof ProfileFormValues;

export function createOnboardingValues(units: UnitSystem): ProfileFormValues {
  return {
    goal: 'competition',
    targetDate: null,
    sex: null,
    birthDate: null,
    units,
    height: EMPTY_HEIGHT_INPUT,
    weight: EMPTY_MEASUREMENT_INPUT,
    targetWeight: EMPTY_MEASUREMENT_INPUT,
    bodyFat: EMPTY_MEASUREMENT_INPUT,
    activity: null,
    mealsPerDay: 5,
    wakeTime: '06:00',
    sleepTime: '22:00',
  };
}

export function toProfileFormValues(
  profile: Profile,
  weightKg: number,
  formatNumber: FormatNumber,
): ProfileFormValues {
  return {
    goal: profile.goal,
    targetDate: profile.targetDate,
    sex: profile.sex,
    birthDate: profile.birthDate,
    units: profile.units,
    height: formatHeightInput(profile.heightCm, formatNumber),
    weight: formatWeightInput(weightKg, profile.units, formatNumber),
    targetWeight: formatWeightInput(profile.targetWeightKg, profile.units, formatNumber),
    bodyFat: formatBodyFatInput(profile.bodyFatPct, formatNumber),
    activity: profile.activity,
    mealsPerDay: profile.mealsPerDay,
    wakeTime: profile.wakeTime,
    sleepTime: profile.sleepTime,
  };
}

type UnitDependentValues = Pick<ProfileFormValues, 'height' | 'weight' | 'targetWeight'>;

/**
 * Rewrites the text of each measurement in `units`. An invalid weight keeps its text and is parsed
 * again, because 300 typed as kilograms was meant as pounds.
 */
export function convertMeasurementInputs(
  { height, weight, targetWeight }: UnitDependentValues,
  units: UnitSystem,
  formatNumber: FormatNumber,
): UnitDependentValues {
  function convertWeight({ text, value }: MeasurementInput): MeasurementInput {
    return value === null
      ? parseWeightInput(text, units)
      : formatWeightInput(value, units, formatNumber);
  }

  return {
    height: formatHeightInput(height.value, formatNumber),
    weight: convertWeight(weight),
    targetWeight: convertWeight(targetWeight),
  };
}
