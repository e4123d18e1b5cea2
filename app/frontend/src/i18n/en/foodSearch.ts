export const foodSearch = {} as const;
