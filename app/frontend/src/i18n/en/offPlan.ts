export const offPlan = {
  logFood: 'Log food',
  logged: '{{name}} logged',
  quickAdd: {
    title: 'Quick add',
    calories: 'Calories',
    macrosHint: 'Calories are enough. Add the macros if you know them.',
    name: 'Name (optional)',
    namePlaceholder: 'Lunch out',
    log: 'Log',
    error: {
      kcalOutOfRange: 'Enter a whole number from {{min}} to {{max}} kcal.',
      macroOutOfRange: 'Enter {{min}} to {{max}} g.',
      kcalBelowMacros: 'These macros add up to more calories than that.',
    },
    discard: {
      title: 'Discard what you typed?',
      message: "It hasn't been saved yet.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    },
  },
} as const;
