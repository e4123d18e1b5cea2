export const recovery = {
  title: "Macrocycle couldn't continue",
  description: 'Nothing was deleted. Your data is still on this phone.',
} as const;
