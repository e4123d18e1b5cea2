export const backup = {
  section: 'Your data',
  hint: 'Your plan and history live only on this phone. Keep a backup somewhere else.',
  export: { title: 'Save a backup', subtitle: 'Your plan, history and foods in one file' },
  restore: { title: 'Restore a backup', subtitle: 'Replaces the data on this phone' },
  csvExport: { title: 'Export for your coach', subtitle: 'Weights and daily macros as a CSV file' },
  exportFailed: "The file wasn't created. Check your phone's free space.",
  pickFailed: "That file didn't open. Download it to this phone and try again.",
  restored: 'Backup restored',
  preview: {
    title: 'Restore this backup?',
    savedAt: 'Saved {{date}} at {{time}}',
    counts: {
      loggedDays: 'Days logged',
      weighIns: 'Weigh-ins',
      customFoods: 'Your foods',
      chatMessages: 'Chat messages',
    },
    warning: "It replaces your current plan, history and settings. This can't be undone.",
    restore: 'Restore',
    replace: 'Replace my data',
  },
  unchanged: 'Nothing on this phone was changed.',
  chooseAnother: 'Choose another file',
  error: {
    tooLarge: {
      title: 'This file is too large',
      message: 'A backup can be up to {{maxMegabytes}}\u00a0MB, which is over ten years of meals.',
    },
    unreadable: {
      title: "This file can't be read",
      message: 'It may be a photo or a ZIP file. A backup\'s name starts with "macrocycle-backup".',
    },
    empty: {
      title: 'This file is empty',
      message: 'It may not have finished downloading. Download it again, or pick another backup.',
    },
    foreign: {
      title: "This isn't a Macrocycle backup",
      message: 'Look for a file whose name starts with "macrocycle-backup".',
    },
    incomplete: {
      title: 'This backup is incomplete',
      message: 'It was cut short or edited. Download it again, or pick another backup.',
    },
    newerVersion: {
      title: 'This backup needs a newer app',
      message: 'A newer version of Macrocycle saved it. Update the app, then restore it.',
    },
    damaged: {
      title: 'This backup is damaged',
      message: "Some of its records are missing or don't fit together. Pick another backup.",
    },
  },
  csv: {
    date: 'Date',
    weight: 'Weight ({{unit}})',
    dayType: 'Day type',
    eaten: {
      kcal: 'Calories eaten (kcal)',
      protein: 'Protein eaten (g)',
      carb: 'Carbs eaten (g)',
      fat: 'Fat eaten (g)',
    },
    target: {
      kcal: 'Calorie target (kcal)',
      protein: 'Protein target (g)',
      carb: 'Carb target (g)',
      fat: 'Fat target (g)',
    },
    eatenMealCount: 'Meals eaten',
    mealCount: 'Meals planned',
    offPlanFoods: 'Off-plan foods',
  },
} as const;
