export const gramsSheet = {} as const;
