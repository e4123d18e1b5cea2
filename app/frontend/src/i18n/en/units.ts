export const units = {
  quantity: '{{value}}\u00a0{{unit}}',
  g: 'g',
  ml: 'ml',
  oz: 'oz',
  kcal: 'kcal',
  weight: { metric: 'kg', imperial: 'lb' },
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
} as const;
