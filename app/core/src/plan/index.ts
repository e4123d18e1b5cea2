export * from './alternativeMeal';
export * from './mealItems';
export * from './planDay';
export * from './resetMeal';
export * from './solvePortions';
export * from './weekPlan';
