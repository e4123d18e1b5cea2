export const nutrition = {
  macro: { protein: 'Protein', carb: 'Carbs', fat: 'Fat' },
  macroInSentence: { protein: 'protein', carb: 'carbs', fat: 'fat' },
  macroInitial: { protein: 'P', carb: 'C', fat: 'F' },
  macrosLabel: '{{protein}} g protein, {{carb}} g carbs, {{fat}} g fat',
  macroTarget: '/ {{target}} g',
  macroProgressLabel: '{{macro}}: {{total}} of {{target}} g',
  gap: {
    onTarget: 'On target',
    short: '{{grams}}\u00a0g\u00a0{{macro}} short',
    over: '{{grams}}\u00a0g\u00a0{{macro}} over',
  },
  dayType: { high: 'High carb', medium: 'Medium carb', low: 'Low carb' },
  dayTypeDay: { high: 'High carb day', medium: 'Medium carb day', low: 'Low carb day' },
  dayTypeShort: { high: 'High', medium: 'Medium', low: 'Low' },
  preparationState: { raw: 'raw', dry: 'dry', cooked: 'cooked' },
  householdMeasure: 'about {{quantity}} {{unit}}',
  mealName: 'Meal {{number}}',
  markMealEaten: 'Mark meal eaten',
  trainingRole: { preTraining: 'Before training', postTraining: 'After training' },
  safetyLimit: {
    underage: "You're under 18, so your plan stays at maintenance calories.",
    underweight:
      'Your weight is below the healthy range, so your plan stays at maintenance calories.',
    targetDatePassed:
      'Your date has passed, so your plan stays at maintenance until you set a new goal.',
    minDayKcal: 'No day goes below 1,200 kcal, so your lowest days are raised to that.',
    minCarbs: 'Protein is a little lower so that low days keep 50 g of carbs.',
  },
  noDeficit: 'That leaves no calorie deficit.',
} as const;
