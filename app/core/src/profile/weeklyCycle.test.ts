import fc from 'fast-check';

import {
  alignCycleWithTraining,
  DEFAULT_WEEKLY_CYCLE,
  swapDayTypes,
  weeklyCycleSchema,
} from './weeklyCycle';

const trainingWeekdaysArbitrary = fc.subarray([0, 1, 2, 3, 4, 5, 6]);

test('swapDayTypes exchanges two weekdays', () => {
  const weeklyCycle = swapDayTypes(DEFAULT_WEEKLY_CYCLE, 0, 5);

  expect(weeklyCycle).toEqual(['low', 'low', 'medium', 'low', 'high', 'high', 'medium']);
});

describe('alignCycleWithTraining', () => {
  test('gives the training days the most carbs', () => {
    const weeklyCycle = alignCycleWithTraining(DEFAULT_WEEKLY_CYCLE, [0, 1, 3, 4]);

    expect(weeklyCycle).toEqual(['high', 'medium', 'low', 'medium', 'high', 'low', 'low']);
  });

  test.each([[[]], [[0, 2, 4]]])('keeps the default cycle for training days %j', (weekdays) => {
    expect(alignCycleWithTraining(DEFAULT_WEEKLY_CYCLE, weekdays)).toEqual(DEFAULT_WEEKLY_CYCLE);
  });

  test('keeps 2 high, 2 medium and 3 low days', () => {
    const property = fc.property(trainingWeekdaysArbitrary, (weekdays) => {
      const weeklyCycle = alignCycleWithTraining(DEFAULT_WEEKLY_CYCLE, weekdays);

      expect(weeklyCycleSchema.safeParse(weeklyCycle).success).toBe(true);
    });
    fc.assert(property, { seed: 1 });
  });
});
