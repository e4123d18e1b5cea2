export const progress = {
  period: 'Period',
  dayCount: '{{dayCount}} days',
  clearSelection: 'Show the whole period',
  target: 'Target',
  weight: {
    empty: 'Log your weight to see trends.',
    emptyPeriod: 'No weigh-ins in the last {{dayCount}} days',
    trendTitle: 'Weight trend',
    latestTitle: 'Latest weight',
    trendPending: 'Your weekly rate appears once you have two weigh-ins a week apart.',
    dietBreakExcluded: 'Your weekly rate leaves out your diet break.',
    rate: { loss: '{{weight}} a week', gain: '{{weight}} a week', steady: 'Holding steady' },
    weighIn: 'Weigh-in',
    trend: 'Trend',
    trendValue: 'Trend {{weight}}',
    targetValue: 'Target {{weight}}',
    targetRemaining: 'Target {{weight}} · {{remaining}} to go',
    history: 'History',
    spoken: {
      chart_one:
        'Weight chart, {{dayCount}} days: {{count}} weigh-in, {{lastWeight}} on {{lastDate}}.',
      chart_other:
        'Weight chart, {{dayCount}} days: {{count}} weigh-ins, from {{firstWeight}} on {{firstDate}} to {{lastWeight}} on {{lastDate}}.',
      rate: {
        loss: 'Losing {{weight}} a week',
        gain: 'Gaining {{weight}} a week',
        steady: 'Holding steady',
      },
      day: '{{date}}: {{weight}}',
    },
  },
  macros: {
    title: 'Macros eaten',
    empty: 'No meals logged in this period',
    emptyDescription: 'Mark meals eaten to see them against your targets.',
    averageUnit: 'kcal a day',
    averagePending: 'Your average starts after one full day.',
    targetUnit: '/ {{target}} kcal',
    adherence: '{{percent}}% on plan',
    other: 'Other',
    spoken: {
      chart: 'Macros chart, {{dayCount}} days: {{kcal}} kcal a day on average, with {{macros}}.',
      chartWithoutAverage: 'Macros chart, {{dayCount}} days: no full day yet.',
      day: '{{date}}: {{kcal}} of {{target}} kcal, with {{macros}}',
    },
  },
} as const;
