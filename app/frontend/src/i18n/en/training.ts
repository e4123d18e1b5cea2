export const training = {
  title: 'Training',
  description: 'Put your carbs where you work hardest.',
  daysTitle: 'Training days',
  time: 'Training time',
  noTrainingHint: 'On these days, your high-carb meal follows training.',
  highCarbMeal: {
    postTraining: 'High-carb meal: Meal {{number}} at {{time}}, after training.',
    preTraining: 'High-carb meal: Meal {{number}} at {{time}}, before training.',
  },
  cycleTitle: 'Carb cycle',
  cycleHint: 'Swap any two. You keep 2 high, 2 medium and 3 low.',
  carbs: '{{grams}} g carbs',
  trainingDayCarbs: '{{grams}} g carbs · Training',
  swapDay: 'Swap {{weekday}}',
  swapWith: 'Swap with {{weekday}} ({{dayType}})',
  misaligned: 'Some rest days have more carbs than your training days.',
  align: 'Match carbs to training',
} as const;
