export * from './mealItems';
export * from './planDay';
export * from './solvePortions';
