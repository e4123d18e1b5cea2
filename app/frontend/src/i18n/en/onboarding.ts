export const onboarding = {
  welcome: 'Welcome to Macrocycle',
  progress: '{{number}} of {{total}}',
  progressLabel: 'Step {{number}} of {{total}}',
  continue: 'Continue',
  finish: 'Build my plan',
  privacyNote: 'No account. Your plan stays on this phone.',
  steps: {
    goal: {
      title: 'What are you dieting\u00a0for?',
      description: 'Your goal sets the pace. Change it any time.',
    },
    targetDate: {
      title: 'When is the big\u00a0day?',
      description: 'Your plan counts down to it, week by week.',
    },
    body: {
      title: 'Tell us about you',
      description: 'These set your calories and your protein.',
    },
    activity: {
      title: 'How active are you?',
      description: 'Count your work as well as your training.',
    },
    schedule: {
      title: 'How does your day\u00a0run?',
      description: 'Meals are spaced to keep you ahead of hunger.',
    },
  },
} as const;
