export * from './mealGap';
export * from './mealLookup';
export * from './mealSchedule';
