import { setTimeZone } from '@/testing/timeZone';

import { createDayScale } from './chart/dayScale';
import { createWeightScale, WEIGHT_PLOT_HEIGHT } from './weightScale';

describe('createDayScale', () => {
  test('positions March 26 and 30 exactly four days apart across the clock change in Berlin', () => {
    setTimeZone('Europe/Berlin');

    const { getX, dayWidth } = createDayScale('2027-03-25', 7, 280);

    expect(getX('2027-03-30') - getX('2027-03-26')).toBeCloseTo(4 * dayWidth, 10);
  });
});

describe('createWeightScale', () => {
  test.each([
    { name: 'close weights', weights: [79.4, 79.1], expectedTicks: [79, 79.5] },
    { name: 'a single weight', weights: [82.3], expectedTicks: [82, 82.5] },
    { name: 'equal weights', weights: [80, 80], expectedTicks: [79.5, 80, 80.5] },
  ])('has ticks that are distinct at one decimal for $name', ({ weights, expectedTicks }) => {
    expect(createWeightScale(weights, null).ticks).toEqual(expectedTicks);
  });

  test('centers a single weight', () => {
    expect(createWeightScale([82.3], null).scale(82.3)).toBeCloseTo(WEIGHT_PLOT_HEIGHT / 2);
  });

  test('draws a near target to scale, inside the plot', () => {
    const { scale, target } = createWeightScale([80, 78], 77);

    expect(target).toEqual({ y: scale(77), axisBreakY: null });
    expect(scale(77)).toBeLessThan(WEIGHT_PLOT_HEIGHT);
  });

  test.each([60, 100])(
    'leaves the data most of the height with a far target of %d',
    (targetWeight) => {
      const { scale } = createWeightScale([80, 78], targetWeight);

      expect(scale(78) - scale(80)).toBeGreaterThan(WEIGHT_PLOT_HEIGHT * 0.7);
    },
  );

  test('breaks the axis between the data and a far target', () => {
    const { scale, target } = createWeightScale([80, 78], 60);

    expect(target?.axisBreakY).toBeGreaterThan(scale(78));
    expect(target?.y).toBe(WEIGHT_PLOT_HEIGHT);
  });
});
