export const settings = {
  profile: {
    edit: 'Edit profile',
    person: '{{sex}}, {{age}}',
    targetDate: { competition: 'Show on {{date}}', event: 'Event on {{date}}' },
    weight: 'Weight',
    height: 'Height',
    meals: 'Meals',
    perDay: 'a day',
  },
  plan: {
    section: 'Diet',
    title: 'Your plan',
    description: 'Your targets and forecast',
    kcalRange: '{{minKcal}} to {{maxKcal}} kcal a day',
    kcal: '{{kcal}} kcal a day',
    noRestrictions: 'No restrictions',
    excluded_one: '{{count}} food left out',
    excluded_other: '{{count}} foods left out',
    noTraining: 'No training days set',
    trainingSchedule: '{{weekdays}} at {{time}}',
  },
  display: {
    section: 'Display',
    units: 'Units',
    appearance: 'Appearance',
    colorMode: { system: 'System', light: 'Light', dark: 'Dark' },
    textSize: 'Text size',
    percent: '{{percent}}%',
  },
  deleteAll: {
    title: 'Delete all data',
    hint: 'Erases your plan and history, and starts over.',
    confirmationTitle: 'Delete all data?',
    confirmationMessage:
      "Your profile, plan, meals, weights, foods and chat will be erased from this phone. This can't be undone.\n\nIt doesn't cancel a subscription. You can do that in your app store.",
  },
} as const;
