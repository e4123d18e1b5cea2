/** "200g", "6 oz" or "1/2 cup of". */
const MEASURE =
  /(?<!\S)[\d½⅓¼¾][\d.,/]* ?(g|grams?|kg|ml|(fl )?oz|ounces?|lbs?|cups?|tbsp|tsp|scoops?|slices?)( of)?\b/gi;
/** A count or a size before the food. A larger number is usually a percentage: "93 lean". */
const LEADING_COUNT = /^\s*([1-9] (?!%|percent))?((small|medium|large) )?/i;
/** Methods that add nothing to a food, which USDA mostly calls "cooked". */
const COOKING_METHOD = /\b(air.?fried|grilled|microwaved|steamed)\b/gi;

/** Rewrites a food diary entry as USDA names foods: "6 oz grilled cod" gives "cooked cod". */
export function simplifyQuery(query: string): string {
  return query
    .replace(MEASURE, '')
    .replace(LEADING_COUNT, '')
    .replace(COOKING_METHOD, 'cooked')
    .trim();
}
