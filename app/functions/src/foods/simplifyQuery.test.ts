import { simplifyQuery } from './simplifyQuery';

test.each([
  ['200g chicken', 'chicken'],
  ['oats 40 g', 'oats'],
  ['1 1/2 cups of rice', 'rice'],
  ['2 large eggs', 'eggs'],
  ['6 OZ Air-Fried salmon', 'cooked salmon'],
])('simplifies %s to %s', (query, expectedQuery) => {
  expect(simplifyQuery(query)).toBe(expectedQuery);
});

test.each(['2% milk', '2 percent milk', '93 lean beef', '12 grain bread', 'pb2 cups', '7up'])(
  'keeps the number in %s',
  (query) => {
    expect(simplifyQuery(query)).toBe(query);
  },
);
