export const foodPreferences = {
  title: 'Food preferences',
  description:
    "Foods that you rule out are replaced in every meal you haven't eaten yet, next week's too.",
  noRestrictions: 'Optional: diet and foods to skip',
  without: 'No {{name}}',
  dietTitle: 'Diet',
  diet: { any: 'Anything', pescatarian: 'Pescatarian', vegetarian: 'Vegetarian', vegan: 'Vegan' },
  exclusionsTitle: 'Leave out',
  exclusion: {
    dairy: 'Dairy',
    egg: 'Egg',
    gluten: 'Gluten',
    fish: 'Fish',
    shellfish: 'Shellfish',
    peanut: 'Peanut',
    treeNut: 'Tree nut',
    soy: 'Soy',
    sesame: 'Sesame',
    pork: 'Pork',
    redMeat: 'Red meat',
  },
  unworkableGroup:
    'These choices leave no whole food for {{group}}, so meals may miss that target. Allow one more, or add your own foods to meals.',
  allergenNote:
    'This covers the staples in your plan. Foods from the search catalog have no allergen data, so always read the label.',
  neverSuggest: {
    title: 'Never suggest',
    emptyTitle: 'No foods here yet',
    emptyDescription: 'Open a meal and choose "Never suggest this" on a food you\'d rather skip.',
    remove: 'Allow {{name}} again',
    unknownFood: 'A food that is no longer saved',
  },
} as const;
