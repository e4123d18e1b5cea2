export const settings = {
  overline: 'Macrocycle',
} as const;
