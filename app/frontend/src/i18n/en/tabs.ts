export const tabs = {
  summary: 'Summary',
  meals: 'Meals',
  progress: 'Progress',
  settings: 'Settings',
} as const;
