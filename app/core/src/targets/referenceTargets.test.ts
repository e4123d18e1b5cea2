import { DAY_TYPES, type ActivityFactor, type Goal, type Sex } from '../profile';
import { createProfile, MONDAY } from '../testing/createProfile';
import { calculateEnergyPlan } from './energyPlan';

interface ReferenceCase {
  input: [
    sex: Sex,
    ageYears: number,
    heightCm: number,
    weightKg: number,
    activity: ActivityFactor,
    goal: Goal,
  ];
  energy: { basalKcal: number; maintenanceKcal: number; isBasalFloorApplied: boolean };
  /** Each array holds the high, medium and low day. */
  days: { kcal: number[]; proteinG: number; carbG: number[]; fatG: number[] };
}

const REFERENCE_CASES: ReferenceCase[] = [
  {
    input: ['male', 30, 180, 85, 1.55, 'competition'],
    energy: { basalKcal: 1830, maintenanceKcal: 2837, isBasalFloorApplied: false },
    days: { kcal: [2496, 2269, 2042], proteinG: 187, carbG: [343, 267, 196], fatG: [42, 50, 57] },
  },
  {
    input: ['female', 27, 165, 62, 1.55, 'competition'],
    energy: { basalKcal: 1355, maintenanceKcal: 2101, isBasalFloorApplied: false },
    days: { kcal: [1849, 1681, 1512], proteinG: 136, carbG: [256, 200, 147], fatG: [31, 37, 42] },
  },
  {
    input: ['male', 24, 175, 78, 1.725, 'competition'],
    energy: { basalKcal: 1759, maintenanceKcal: 3034, isBasalFloorApplied: false },
    days: { kcal: [2670, 2427, 2184], proteinG: 172, carbG: [396, 314, 238], fatG: [44, 54, 61] },
  },
  {
    input: ['female', 34, 170, 68, 1.725, 'competition'],
    energy: { basalKcal: 1412, maintenanceKcal: 2435, isBasalFloorApplied: false },
    days: { kcal: [2143, 1948, 1753], proteinG: 150, carbG: [306, 240, 179], fatG: [36, 43, 49] },
  },
  {
    input: ['male', 38, 188, 105, 1.9, 'competition'],
    energy: { basalKcal: 2040, maintenanceKcal: 3876, isBasalFloorApplied: false },
    days: { kcal: [3411, 3101, 2791], proteinG: 231, carbG: [494, 389, 292], fatG: [57, 69, 78] },
  },
  {
    input: ['female', 31, 163, 72, 1.375, 'event'],
    energy: { basalKcal: 1423, maintenanceKcal: 1956, isBasalFloorApplied: false },
    days: { kcal: [1722, 1565, 1409], proteinG: 158, carbG: [207, 155, 106], fatG: [29, 35, 39] },
  },
  {
    input: ['male', 45, 178, 95, 1.2, 'event'],
    energy: { basalKcal: 1843, maintenanceKcal: 2211, isBasalFloorApplied: true },
    days: { kcal: [2229, 2027, 1824], proteinG: 209, carbG: [265, 196, 133], fatG: [37, 45, 51] },
  },
  {
    input: ['female', 42, 168, 80, 1.2, 'event'],
    energy: { basalKcal: 1479, maintenanceKcal: 1775, isBasalFloorApplied: true },
    days: { kcal: [1790, 1627, 1464], proteinG: 176, carbG: [204, 149, 99], fatG: [30, 36, 41] },
  },
  {
    input: ['male', 52, 174, 82, 1.375, 'health'],
    energy: { basalKcal: 1653, maintenanceKcal: 2272, isBasalFloorApplied: false },
    days: { kcal: [2249, 2045, 1840], proteinG: 180, carbG: [298, 229, 165], fatG: [37, 45, 51] },
  },
  {
    input: ['female', 29, 160, 58, 1.55, 'health'],
    energy: { basalKcal: 1274, maintenanceKcal: 1975, isBasalFloorApplied: false },
    days: { kcal: [1955, 1777, 1600], proteinG: 128, carbG: [288, 228, 172], fatG: [33, 39, 44] },
  },
  {
    input: ['male', 35, 182, 88, 1.2, 'health'],
    energy: { basalKcal: 1848, maintenanceKcal: 2217, isBasalFloorApplied: false },
    days: { kcal: [2195, 1995, 1796], proteinG: 194, carbG: [273, 205, 143], fatG: [37, 44, 50] },
  },
  {
    input: ['female', 22, 172, 66, 1.9, 'health'],
    energy: { basalKcal: 1464, maintenanceKcal: 2782, isBasalFloorApplied: false },
    days: { kcal: [2754, 2503, 2253], proteinG: 145, carbG: [440, 355, 277], fatG: [46, 56, 63] },
  },
];

describe.each(REFERENCE_CASES)('$input', ({ input, energy, days }) => {
  const [sex, ageYears, heightCm, weightKg, activity, goal] = input;
  const birthDate = `${2027 - ageYears}-01-15`;
  const profile = createProfile({ sex, birthDate, heightCm, activity, goal });

  test('has the reference basal and maintenance calories', () => {
    const plan = calculateEnergyPlan({ profile, weightKg, date: MONDAY });

    expect({
      basalKcal: Math.round(plan.basalKcal),
      maintenanceKcal: Math.round(plan.maintenanceKcal),
      isBasalFloorApplied: plan.isBasalFloorApplied,
    }).toEqual(energy);
  });

  test('has the reference targets on each day type', () => {
    const plan = calculateEnergyPlan({ profile, weightKg, date: MONDAY });

    for (const [index, dayType] of DAY_TYPES.entries()) {
      expect(plan.targetsByDayType[dayType]).toEqual({
        dayType,
        kcal: days.kcal[index],
        proteinG: days.proteinG,
        carbG: days.carbG[index],
        fatG: days.fatG[index],
      });
    }
  });
});
