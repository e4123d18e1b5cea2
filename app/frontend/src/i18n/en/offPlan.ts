export const offPlan = {
  logFood: 'Log food',
  logged: '{{name}} logged',
  title: 'Off plan',
  updated: '{{name}} updated',
  removed: '{{name}} removed',
  remove: 'Remove {{name}}',
  editHint: 'Edits this entry',
  rebalance: {
    title: 'Rebalance the rest of today',
    reason: {
      over: 'On course for {{kcal}} kcal over',
      short: 'On course for {{kcal}} kcal under',
      onTarget: 'Calories fit, but macros are off',
    },
    dayTotal: 'Today would end at',
    change: 'From {{previous}} to {{value}} {{unit}}',
    result: {
      over: 'Still {{kcal}} kcal over',
      short: 'Still {{kcal}} kcal under',
      onTarget: 'Calories on target',
    },
    explanation: {
      over: "No meal shrinks below half, and there's no need to make up for it tomorrow.",
      short: "No meal more than doubles, and there's no need to make up for it tomorrow.",
      onTarget: "Your protein is protected, and tomorrow doesn't change.",
    },
    earlierPending_one:
      "This counts {{count}} earlier meal that isn't logged. Skip it if you missed it.",
    earlierPending_other:
      "This counts {{count}} earlier meals that aren't logged. Skip any that you missed.",
    apply: 'Update my meals',
    applied: 'Rest of today rebalanced',
  },
  quickAdd: {
    title: 'Quick add',
    calories: 'Calories',
    macrosHint: 'Macros are optional. Calories are enough.',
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
