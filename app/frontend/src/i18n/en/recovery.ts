export const recovery = {
  database: {
    title: "Your data didn't open",
    description: 'Nothing was deleted. This often happens when a phone runs out of storage.',
    firstStep: 'Free up some space on your phone, then try again.',
    secondStep:
      'If it still fails, reinstall Macrocycle and restore a backup. Reinstalling erases the data on this phone.',
  },
  newerDatabase: {
    title: 'Update to continue',
    description: 'A newer version of Macrocycle saved your data. It is all still on this phone.',
    firstStep: 'Install the latest version from your app store.',
    secondStep: "Open Macrocycle again. Don't uninstall it, because that erases your data.",
  },
  render: {
    title: 'Something went wrong',
    description: "That screen didn't load. Everything you saved is still on this phone.",
    firstStep: 'Try again, or close Macrocycle and reopen it.',
    secondStep: 'If it keeps happening, check your app store for an update.',
  },
  steps: 'What to do',
  details: 'Technical details',
} as const;
