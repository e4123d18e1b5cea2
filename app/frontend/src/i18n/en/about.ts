export const about = {
  appName: 'Macrocycle',
  section: 'About',
  title: 'About Macrocycle',
  subtitle: 'The method and its sources',
  tagline: 'What to eat, how much and when.',
  version: 'Version {{version}}',
  linkFailed: "That link didn't open.",
  method: {
    title: 'The method',
    topics: {
      calories: {
        title: 'Calories from your body',
        text: 'Your height, weight, age and sex give what you burn at rest, by the Mifflin–St Jeor formula. With your activity, that is maintenance. A show or an event starts up to 20% below it, and general health 10% below.',
      },
      protein: {
        title: 'Steady protein',
        text: 'You get 2.2\u00a0g for each kilogram you weigh, or 1\u00a0g a pound, shared equally between your meals.',
      },
      cycle: {
        title: 'Carbs that cycle',
        text: "Each week has 2 high, 2 medium and 3 low days. High days add 10% to your calories and low days take 10% off. It's the week's deficit that takes the fat off.",
      },
      timing: {
        title: 'Meals ahead of hunger',
        text: 'You eat 30 minutes after waking, then every 2 to 4 hours, and finish at least 90 minutes before bed. The most carbs come next to training, or in the middle of a rest day.',
      },
      trend: {
        title: 'The trend, not the day',
        text: 'Weight swings from day to day, so progress is read from up to four weeks of weigh-ins. Each Monday, your targets follow your latest weight.',
      },
      safety: {
        title: 'Limits that stay on',
        text: "No day goes below 1,200\u00a0kcal. There is no deficit if you're under 18 or underweight, or once your date has passed.",
      },
    },
  },
  sources: {
    title: 'Sources',
    helms: {
      title: 'Helms, Aragon and Fitschen, 2014',
      subtitle: 'Evidence-based recommendations for natural bodybuilding contest preparation',
    },
    roberts: {
      title: 'Roberts, Helms, Trexler and Fitschen, 2020',
      subtitle: 'Nutritional recommendations for physique athletes',
    },
    peos: { title: 'Peos and others, 2021', subtitle: 'The ICECAP trial, on diet breaks' },
    usda: {
      title: 'Food data: FoodData Central',
      subtitle: 'U.S. Department of Agriculture, Agricultural Research Service. Public domain.',
    },
  },
  privacy: {
    title: 'Privacy',
    subtitle: 'What leaves your phone',
    headline: 'Your data lives on this phone',
    summary: 'No account, no ads, no tracking.',
    sentTitle: 'What leaves your phone',
    sent: {
      search: {
        title: 'When you look for a food',
        text: "Your search words or barcode and your filters go to Macrocycle's server, without your profile. The server runs on Google Cloud, whose request logs keep the search and your IP address.\n\nCamera pictures never leave the phone. On Android, Google's barcode reader sends Google figures on its own use and performance.",
      },
      assistant: {
        title: 'When you ask the assistant',
        text: "Your message goes to Macrocycle's server and on to an AI provider. With it go your last six chat messages, your profile (with your age, not your birth date), food preferences, weights and trend, your local time, and today's targets and food.\n\nThe server keeps none of this. The AI provider may, under its own terms.",
      },
      subscription: {
        title: 'When you use Pro',
        text: "Your app store takes your payment, and Macrocycle never sees your card. Each assistant message carries your store receipt, which the server checks with the store. It keeps only a scrambled ID of the subscription and a count of each day's messages.",
      },
      backups: {
        title: 'When you back up or share',
        text: "If your phone backs up to iCloud or Google, or you move to a new phone, your Macrocycle data goes along. A file or list that you export goes only where you send it, and isn't encrypted.",
      },
    },
    storedTitle: 'What stays with you',
    stored: {
      records: {
        title: 'Your records',
        text: 'Your plan, meal history, weigh-ins, own foods and chat are stored on this phone. Reminders are made here too, and can show your foods on the lock screen.',
      },
      deletion: {
        title: 'Deleting them',
        text: '"Delete all data" in Settings erases them. Your subscription and today\'s message count remain, and so do backups that you or your phone made earlier.',
      },
    },
  },
  terms: {
    title: 'Terms of use',
    subtitle: 'Health and subscription',
    healthTitle: 'Your health',
    health: {
      medical: {
        title: 'Not medical advice',
        text: "Macrocycle gives general nutrition guidance to people aged 16 and over. Talk to a doctor before you diet if you're under 18, pregnant or breastfeeding, take medication, or have a medical condition or a history of disordered eating. Stop if you feel unwell.",
      },
      estimates: {
        title: 'Estimates, not promises',
        text: 'Targets, forecasts and food values are estimates, and the assistant can be wrong. If you have an allergy, always read the label.',
      },
    },
    subscriptionTitle: 'Macrocycle Pro',
    subscription: {
      renewal: {
        title: 'Payment and renewal',
        text: 'Pro is a monthly or yearly subscription, charged to your app store account at the price shown when you subscribe. It renews automatically unless you cancel at least 24 hours before the period ends.',
      },
      cancellation: {
        title: 'Canceling and refunds',
        text: "Cancel any time in your store's subscription settings, and keep Pro until the paid period ends. Deleting the app or its data doesn't cancel it. Refunds follow your store's rules. Your plan and meals stay free.",
      },
    },
  },
} as const;
