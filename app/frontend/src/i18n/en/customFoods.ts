export const customFoods = {} as const;
