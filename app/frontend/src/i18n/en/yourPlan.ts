export const yourPlan = {
  title: 'Your plan',
  goalLabel: { competition: 'Show day', event: 'Event day', health: 'General health' },
  week: 'Week {{weekNumber}}',
  weekOfCount: 'Week {{weekNumber}} of {{weekCount}}',
  afterLastWeek: 'At maintenance',
  increase: '+{{value}}',
  decrease: '−{{value}}',
  percent: '%',
  outdated: {
    message:
      "This week's meals were planned from a weight that no longer applies. The calories below use your latest, {{weight}}.",
    update: "Update this week's meals",
    updated: "This week's meals are updated",
  },
  cycle: {
    title: "This week's carb cycle",
    unit: 'in grams',
    spokenDay: '{{weekday}}: {{grams}} g carbs.',
    mixedTargets: 'Your targets change during this week. These rows are the ones in force today.',
    training: 'Training and carb days',
  },
  calculation: {
    title: 'How we got there',
    basal: 'Burned at rest',
    maintenance: 'With your activity',
    deficit: 'Less {{percent}}% to lose fat',
    dietBreak: 'No deficit on a diet break',
    suspended: 'Held at maintenance',
    adjustment: 'With {{change}} from check-ins',
    actualDeficit: 'Your actual deficit',
    basalFloor:
      'Your deficit is under the usual 20% because a medium day stays 10% above what you burn at rest.',
    weight: 'That sets your medium day. Calories and protein are based on {{weight}}.',
    earlierWeight:
      'That sets your medium day. This week was planned at {{weight}}. Next week takes your latest weigh-in, now {{latestWeight}}.',
  },
  forecast: {
    title: { competition: 'Road to the stage', event: 'Road to your event', health: 'Your pace' },
    status: {
      ahead: 'Ahead of schedule',
      onSchedule: 'On schedule',
      behind: 'Behind schedule',
      unreachable: 'Out of safe reach',
    },
    currentWeight: { formula: 'Today', trend: 'Trend today' },
    direction: { loss: 'Losing', gain: 'Gaining', steady: 'Pace' },
    expectedLoss: 'Expected loss',
    weeklyUnit: '{{unit}} a week',
    source: {
      formula: 'Estimated by formula until you have a trend.',
      trend: 'Estimated from your weight trend.',
    },
    target: {
      ahead:
        "You're heading for {{gap}} below your {{target}} target. A check-in or a diet break can ease the pace.",
      onSchedule: "You're on course to finish at or near your {{target}} target.",
      behind:
        "You're heading for {{gap}} above your {{target}} target. Weekly check-ins can still close the gap.",
      unreachable:
        "{{target}} can't be reached safely by your date. At the fastest safe pace, you could reach {{reachableWeight}} on the day.",
      reachableLater:
        "{{target}} can't be reached safely by your date. At the fastest safe pace, you could reach {{reachableWeight}} on the day, or {{target}} by {{date}}.",
    },
    tooFast: 'This pace is over 1% of your weight a week, which can cost muscle.',
    addTarget: 'Add a target weight',
    changeTarget: 'Change your target or date',
    addDate: 'Set a goal with a date',
  },
  composition: {
    title: 'Body composition',
    leanMass: 'Lean mass',
    bodyFat: 'Body fat now',
    note: 'Estimated from the {{percent}}% you entered, if you keep all your lean mass.',
  },
  checkIns: {
    title: 'Check-in changes',
    empty: 'None so far. A weekly check-in suggests changes, and you decide.',
    suspended: 'These are paused while your plan is at maintenance.',
    limited: "Your plan's calorie limits allow {{change}} kcal of this right now.",
    dailyUnit: 'kcal a day',
    open: "Open this week's check-in",
    reset: 'Reset changes',
    resetDone: 'Check-in changes reset',
  },
  dietBreak: {
    title: 'Diet break',
    description:
      "Seven days at maintenance to ease hunger. Check-ins and insights won't read it as a stall.",
    forecast: 'If you start today, your forecast is {{weight}}.',
    start: 'Start a diet break',
    started: 'Diet break started',
    end: 'End the break today',
    ended: 'Diet break ended',
    runningTitle: 'Diet break · Day {{dayNumber}} of {{dayCount}}',
    running: 'At maintenance through {{date}}',
  },
  weeks: {
    title: 'Week by week',
    description: 'Projected weight and daily targets. Each Monday follows your latest weigh-in.',
    dayType: 'Day type',
    today: 'Today',
  },
} as const;
