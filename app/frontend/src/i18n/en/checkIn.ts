export const checkIn = {
  title: 'Weekly check-in',
  pro: 'Pro',
  card: {
    title: 'Your check-in is ready',
    subtitle: "Review this week's pace.",
  },
  nextDate: 'Your next check-in is on {{date}}.',
  notDue: {
    title: 'No check-in is due',
    noneScheduled:
      'Check-ins run while your plan has a calorie deficit, and stop a week before your date.',
    openPlan: 'See your plan',
  },
  outcome: {
    onPace: {
      title: 'On pace',
      reason:
        "Your pace is close enough that any gap could be noise on the scale. Keep doing what you're doing.",
    },
    tooSlow: {
      title: 'Behind pace',
      reason:
        'Your weight has moved slower than it should over the last few weeks. A small cut will help.',
    },
    tooFast: {
      title: 'Faster than you need',
      reason: "You're ahead of the pace you need. A little more food helps you hold on to muscle.",
    },
    tooFewWeighIns: {
      title: 'A few more weigh-ins',
      reason: "There isn't enough recent data to judge your pace, so nothing changes for now.",
    },
    lowAdherence: {
      title: 'Give this plan a full week',
      reason:
        "You're behind pace, but under 70% of last week's food was marked eaten. These calories may be right, so there's no cut.",
    },
    atCalorieFloor: {
      title: 'At your calorie floor',
      reason:
        "You're behind pace, but your calories are already as low as is safe. Eating less isn't the answer.",
    },
  },
  atMaxCalories:
    "You're losing faster than you need, and your calories are as high as this plan goes. If it continues, talk to a doctor.",
  pace: {
    required: 'Needed',
    expected: 'Expected',
    adherence: 'On plan',
    weeklyUnit: '{{unit}}/wk',
    method:
      'This pace covers up to four weeks. It never counts your first week, when much of the loss is water.',
  },
  targets: {
    proposedTitle: 'Suggested from today',
    unchangedTitle: 'Your targets stay at',
    spokenChange: 'From {{current}} to {{proposed}} kcal',
    same: 'same',
    mediumDay: 'On a medium day.',
    otherDays: 'High and low days move with it.',
    weightUpdate: 'The change is {{change}} kcal, plus an update for your latest weight.',
  },
  forecast: {
    title: '{{day}} forecast: {{weight}}',
    unchanged: '{{weight}} if nothing changes',
    target: 'Target {{weight}}',
  },
  advice: {
    title: 'What helps',
    weighInCount: {
      title: 'Three weigh-ins over two weeks',
      subtitle: "Your first week and diet breaks don't count, because water skews them.",
    },
    recentWeighIn: {
      title: 'One in the last seven days',
      subtitle: 'Mornings before breakfast are the most comparable.',
    },
    markMeals: {
      title: 'Mark each meal you eat',
      subtitle: 'You can still fill in earlier days under Meals.',
    },
    changeFoods: {
      title: 'Drop foods you tend to skip',
      subtitle: 'Your meals are rebuilt around the rest.',
    },
    addActivity: {
      title: 'Move a little more',
      subtitle: 'Add daily walks or a session, then update your activity level.',
    },
    moveDate: {
      title: 'Choose a later date',
      subtitle: 'More time does the work without less food.',
    },
  },
  accept: 'Update my plan',
  decline: 'Keep it as it is',
  skip: 'Skip this week',
  accepted: 'Plan updated from today',
  declined: 'Your plan stays as it is',
} as const;
