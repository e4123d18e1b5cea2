export const insights = {
  title: 'Insights',
  locked: {
    title: 'See what your numbers say',
    description: 'Insights come with Macrocycle Pro.',
  },
  pending: {
    title: 'An insight is on its way',
    description: 'It needs two weigh-ins at least a week apart.',
  },
  earlier: 'Earlier insights',
  adherence: '{{adherence}}% of planned foods logged',
  earlyEstimate: 'Early estimate',
  since: 'Since {{startDate}}',
  dateRange: '{{startDate}} to {{endDate}}',
  /** The subject of a `text` sentence. */
  rate: {
    loss: 'Losing {{weight}} ({{percent}}%) a week',
    gain: 'Gaining {{weight}} a week',
    steady: 'A change of {{weight}} a week',
  },
  messages: {
    tooFast: {
      title: 'Losing too fast',
      text: "{{rate}} can cost muscle. Finish every meal, and don't add extra cardio.",
    },
    tooSlow: {
      title: 'Slower than planned',
      text: '{{rate}} is behind the pace for your goal. Weigh every portion for a week, oils and nuts above all.',
    },
    lowAdherence: {
      title: 'Meals are slipping',
      text: "You logged {{adherence}}% of your planned foods over 7 days. Prepare the next day's meals the evening before.",
    },
    safeRate: {
      title: 'A safe rate of loss',
      text: '{{rate}} is slow enough to hold on to muscle. Keep eating to plan.',
    },
    atMaintenance: {
      title: 'On track at maintenance',
      text: '{{rate}} is fine while your plan has no deficit. Keep eating your full portions.',
    },
    steady: {
      title: 'Holding steady',
      text: '{{rate}} is fine with no deadline. Keep your meals regular.',
    },
    gaining: {
      title: 'Your weight is edging up',
      text: '{{rate}} may be water, and you have no loss to chase. If it lasts a month, check the activity level in your profile.',
    },
  },
} as const;
