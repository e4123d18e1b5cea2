export { calculateMinHealthyWeightKg, MIN_BMI } from './bodyMetrics';
export { MIN_CARB_G, MIN_DAY_KCAL, PROTEIN_G_PER_KG, type DayTargets } from './cycleTargets';
export * from './dietPhase';
export * from './energyPlan';
export * from './mealTargets';
export * from './mealTimes';
