import { formatBrand, formatBrandedName, formatBrandOwner, formatGenericName } from './formatText';

test.each([
  ['CAESAR DRESSING, CAESAR', 'Caesar Dressing'],
  ['LEMON, LIME HARD CANDY, LEMON, LIME', 'Lemon, Lime Hard Candy'],
  ['WING SAUCE, MILD', 'Wing Sauce, Mild'],
  ['GOLDEN ACRE, SOY NUTS', 'Soy Nuts'],
  ['GOLDEN ACRE', 'Golden Acre'],
  ['THE  BBQ BEANS WITH BACON, 16 OZ,', 'The BBQ Beans with Bacon, 16 oz'],
  ['PLANT-BASED DRINK, 1,000 MG', 'Plant-Based Drink, 1,000 mg'],
  ['JOE’S CRE\u0300ME', "Joe's Crème"],
  ['SWEET &amp; SALTY BAR', 'Sweet & Salty Bar'],
  ['8"" TORTILLAS', '8" Tortillas'],
  ['Mild Pork Patties', 'Mild Pork Patties'],
])('formats the product name %s', (description, expectedName) => {
  expect(formatBrandedName(description, 'Golden Acre')).toBe(expectedName);
});

test.each([
  ['Milk, NFS', 'Milk'],
  ['Rice, white, cooked, NS as to fat', 'Rice, white, cooked'],
  ['Chicken breast, NS as to cooking method', 'Chicken breast, cooked'],
  ['Egg, cooked, NS as to cooking method', 'Egg, cooked'],
  ["Pears, raw (Includes foods for USDA's Food Distribution Program)", 'Pears, raw'],
  ["McDONALD'S, Hamburger", "McDonald's, Hamburger"],
])('formats the generic name %s', (description, expectedName) => {
  expect(formatGenericName(description)).toBe(expectedName);
});

test.each([
  ["BEN & JERRY'S", "Ben & Jerry's"],
  ["M&M'S", "M&M's"],
  ['MCCORMICK', 'McCormick'],
  ['PB2', 'PB2'],
  ['DR PEPPER', 'Dr Pepper'],
  ['FA!RLIFE', 'Fairlife'],
  ['NOT A BRANDED ITEM', null],
  ['', null],
])('formats the brand %j', (text, expectedBrand) => {
  expect(formatBrand(text)).toBe(expectedBrand);
});

test("removes a brand owner's legal suffixes", () => {
  expect(formatBrandOwner('HARBOR FOODS CO., INC.')).toBe('Harbor Foods');
});
