export const onboarding = {
  welcome: 'Welcome to Macrocycle',
  progress: '{{number}} of {{total}}',
  progressLabel: 'Step {{number}} of {{total}}',
  continue: 'Continue',
  finish: 'Build my plan',
  privacyNote: 'No account. Your plan stays on this phone.',
  steps: {
    goal: {
      title: 'What are you dieting for?',
      description: 'Your goal sets the pace. Change it any time.',
    },
    targetDate: {
      title: 'When is the big day?',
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
      title: 'How does your day run?',
      description: 'Meals are spaced to keep you ahead of hunger.',
    },
  },
} as const;
