export const goalResult = {} as const;
