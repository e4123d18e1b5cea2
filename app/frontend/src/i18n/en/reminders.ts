export const reminders = {
  section: 'Reminders',
  title: 'Meal reminders',
  subtitle: 'With foods and grams',
  leadTime: 'Advance notice',
  noLeadTime: 'None',
  notification: {
    title: 'Meal {{number}} at {{time}}',
    amountWithOunces: '{{amount}} ({{ounces}})',
  },
  permission: {
    denied: {
      message: "Notifications are off for Macrocycle, so reminders can't reach you.",
      action: 'Open settings',
    },
    undetermined: {
      message: 'Reminders need your permission to show notifications.',
      action: 'Allow notifications',
    },
  },
  exactAlarms: {
    title: 'Deliver on the minute',
    subtitle: 'Allow "Alarms & reminders", or Android can hold a reminder for up to an hour.',
  },
  offer: {
    title: 'Stay ahead of hunger',
    description: 'Get a reminder at each meal, with the foods and grams.',
    accept: 'Remind me',
    decline: 'No thanks',
    accepted: 'Reminders are on. You can change them in Settings.',
    denied: 'Reminders need notifications.',
    allow: 'Allow',
  },
  syncFailed: "Your reminders didn't update.",
} as const;
