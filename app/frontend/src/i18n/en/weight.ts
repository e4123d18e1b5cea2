export const weight = {
  log: 'Log weight',
  latest: 'Last logged: {{weight}} on {{date}}',
  sheet: {
    editTitle: 'Edit weigh-in',
    weight: 'Weight',
    weightHint: 'Weigh yourself after waking, before you eat or drink.',
    date: 'Date',
    futureDate: 'Choose today or an earlier date.',
    replacesEntry: 'This replaces the {{weight}} you logged for this date.',
    delete: 'Delete weigh-in',
    discard: {
      title: 'Discard this weight?',
      message: "What you entered hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    },
  },
  toast: {
    saved: '{{weight}} saved',
    deleted: 'Weigh-in deleted',
    withPlanUpdate: '{{message}}. Your plan is updated from today.',
  },
  weighIn: {
    title: "Log today's weight",
    first: 'Your first weight starts your trend.',
    outdatedTitle: 'Time for a fresh weight',
    outdated:
      "This week's targets still come from your last weight, {{weight}}. Log today's and the rest of the week updates to match.",
  },
  history: {
    title: 'Weight history',
    week: 'Week of {{date}}',
    average: 'Average {{weight}}',
    change: { loss: '−{{value}}', gain: '+{{value}}', steady: '{{value}}' },
    emptyTitle: 'No weigh-ins yet',
    emptyDescription: 'Each weight you log is listed here.',
  },
} as const;
