export { calculateMinHealthyWeightKg } from './bodyMetrics';
export type { DayTargets } from './cycleTargets';
export * from './dietPhase';
export * from './energyPlan';
export * from './mealTargets';
export * from './mealTimes';
