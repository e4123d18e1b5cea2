export const mealDetail = {
  swapped: 'Swapped to {{name}}, {{amount}}',
  added: 'Added {{name}}, {{amount}}',
} as const;
