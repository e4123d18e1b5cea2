export const training = {
  title: 'Training',
  description: 'Put your carbs where you work hardest.',
  daysTitle: 'Training days',
  time: 'Training time',
  noTrainingHint: 'Choose your days, and the high-carb meal moves next to your training.',
  highCarbMeal: {
    postTraining: 'Your high-carb meal is Meal {{number}} at {{time}}, the first after training.',
    preTraining: 'Your high-carb meal is Meal {{number}} at {{time}}, the last before training.',
  },
  cycleTitle: 'Carb cycle',
  cycleHint: 'Swap any two days. Every week keeps 2 high, 2 medium and 3 low days.',
  carbs: '{{grams}} g carbs',
  trainingDayCarbs: '{{grams}} g carbs · Training',
  swapDay: 'Swap {{weekday}}',
  swapWith: 'Swap with {{weekday}} ({{dayType}})',
  misaligned: 'Some rest days have more carbs than your training days.',
  align: 'Match carbs to training',
} as const;
