import { calculateYearlySavingPct } from './pricing';

test.each([
  { monthlyPrice: 9.99, yearlyPrice: 59.99, expected: 50 },
  { monthlyPrice: 1500, yearlyPrice: 12_000, expected: 33 },
  { monthlyPrice: 5, yearlyPrice: 60, expected: 0 },
  { monthlyPrice: 5, yearlyPrice: 70, expected: 0 },
])(
  'a yearly price of $yearlyPrice saves $expected percent over $monthlyPrice a month',
  ({ monthlyPrice, yearlyPrice, expected }) => {
    expect(calculateYearlySavingPct(monthlyPrice, yearlyPrice)).toBe(expected);
  },
);
