export * from './calorieBalance';
export * from './intake';
export * from './nextMeal';
