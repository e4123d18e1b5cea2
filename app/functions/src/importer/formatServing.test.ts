import { formatBrandedServing, formatGenericServing } from './formatServing';

test.each([
  ['2 ONZ', '2 oz'],
  ['12 CHIPS | ABOUT', '12 chips'],
  ['1 Tbsp (15 ml)', '1 tbsp'],
  ['16.9 FL. OZ.', '16.9 fl oz'],
  ['0.25 cup', '1/4 cup'],
  ['0.66 cup', '2/3 cup'],
  ['0.167 PIZZA', '1/6 pizza'],
  ['0.45 cup', '0.45 cup'],
  ['0.5 ONZ', '0.5 oz'],
  ['28 GRM', null],
  ['Amount per serving', null],
  ['None', null],
  ['', null],
])("formats the label's serving %j", (text, expectedDescription) => {
  expect(formatBrandedServing(text)).toBe(expectedDescription);
});

test.each([
  ['1 slice, NFS', '1 slice'],
  ['0.75 cup (1 NLEA serving)', '3/4 cup'],
  ['3 oz (Yield from 1 cooked roast, with refuse, weighing 1515g)', '3 oz'],
  ['', null],
])('formats the generic serving %j', (text, expectedDescription) => {
  expect(formatGenericServing(text)).toBe(expectedDescription);
});
