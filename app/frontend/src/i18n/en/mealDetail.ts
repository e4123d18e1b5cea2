export const mealDetail = {} as const;
