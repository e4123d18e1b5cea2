export const foodPreferences = {} as const;
