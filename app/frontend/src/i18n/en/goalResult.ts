export const goalResult = {
  targetDay: {
    title: { competition: "It's show day", event: "Today's the day" },
    description: 'The work is done. Enjoy it.',
  },
  afterTargetDay: {
    title: { competition: 'Your prep is complete', event: 'Your diet is complete' },
    description_one: '{{count}} week, ending {{date}}',
    description_other: '{{count}} weeks, ending {{date}}',
  },
  startWeight: 'Start',
  finalWeight: 'Finish',
  change: { loss: 'Lost', gain: 'Gained', steady: 'Change' },
  target: {
    loss: "That's {{gap}} below your {{target}} target.",
    gain: "That's {{gap}} above your {{target}} target.",
    steady: "That's exactly your {{target}} target.",
  },
  noFinalWeight: 'Log a weight from within a week of {{date}} to see your result.',
  logFinalWeight: 'Log final weight',
  nextGoal: 'Set your next goal',
} as const;
