export const offPlan = {} as const;
