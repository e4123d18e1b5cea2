export const goalResult = {
  targetDay: {
    title: { competition: "It's show day", event: "Today's the day" },
    description: 'The work is done. Enjoy it.',
    noFinalWeight: "Add today's weight to see how far you've come.",
  },
  afterTargetDay: {
    title: { competition: 'Your prep is complete', event: 'Your diet is complete' },
    description_one: '{{count}} week, ending {{date}}',
    description_other: '{{count}} weeks, ending {{date}}',
    noFinalWeight: 'Log a weight from within a week of {{date}} to see your result.',
  },
  startWeight: 'Start',
  finalWeight: 'Finish',
  change: { loss: 'Lost', gain: 'Gained', steady: 'Change' },
  target: {
    loss: "That's {{gap}} below your {{target}} target.",
    gain: "That's {{gap}} above your {{target}} target.",
    steady: "That's exactly your {{target}} target.",
  },
  logFinalWeight: 'Log final weight',
  nextGoal: 'Set your next goal',
} as const;
