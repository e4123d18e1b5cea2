export const meals = {
  dayOverline: '{{dayType}} · {{kcal}} kcal',
  openMeal: 'Open {{mealName}}',
  eatAll: 'Eat all',
  eatAllLabel: 'Eat all of {{mealName}}',
  eaten: 'Eaten',
  futureDay: 'You can tick these off on {{weekday}}.',
  untrackedDay: "This day doesn't count toward your progress unless you tick something off.",
} as const;
