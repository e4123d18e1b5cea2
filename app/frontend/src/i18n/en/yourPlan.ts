export const yourPlan = {} as const;
