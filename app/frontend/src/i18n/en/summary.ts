export const summary = {
  countdown: {
    weeks_one: '{{count}} week',
    weeks_other: '{{count}} weeks',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    competition: 'to your show',
    event: 'to your event',
  },
  calorieStatus: { under: 'kcal left', over: 'kcal over', onTarget: 'kcal, on target' },
  nextMeal: {
    title: 'Next · Meal {{number}} of {{mealCount}}',
    upcoming: 'in {{duration}}',
    due: 'Now',
    overdue: 'Due {{duration}} ago',
    eaten: 'Meal {{number}} eaten',
    earlierPending_one: '{{count}} earlier meal not logged',
    earlierPending_other: '{{count}} earlier meals not logged',
  },
  dayComplete: {
    title: "That's today done",
    onTarget: 'You finished on target.',
    under: 'You finished {{kcal}} kcal under.',
    over: "You finished {{kcal}} kcal over. There's no need to make up for it.",
    tomorrow: 'Tomorrow',
    firstMeal: 'First meal at {{time}}',
  },
} as const;
