import fc from 'fast-check';

import { FOOD_GROUPS, STAPLES, sumNutrients } from '../foods';
import { hasEatenItem } from '../intake';
import { planDaySchema } from '../plan';
import { markEaten } from '../testing/mealFixtures';
import { weekPlanArbitrary } from '../testing/weekPlanArbitrary';
import { addItem, swapItem } from './editItems';
import { fitMealToTarget } from './fitMeal';
import { calculateMissingMacros } from './mealGap';
import { getMeal } from './mealLookup';
import { setMealSkipped } from './mealSchedule';
import { createQuickAddEntry, quickAddSchema, upsertOffPlanEntry } from './offPlanEntries';
import { rebalanceDay } from './rebalanceDay';

const RUN_PARAMETERS = { seed: 1, numRuns: 100 };

const mealSchema = planDaySchema.shape.meals.element;

/** Vegetables, and condiments that plans do not use, are preset to one serving. */
const MACRO_SOURCES = STAPLES.filter(
  ({ category, selection }) =>
    selection !== null || (category !== 'vegetable' && category !== 'condiment'),
);

const mealArbitrary = weekPlanArbitrary.chain(({ days }) =>
  fc.constantFrom(...days.flatMap((day) => day.meals)),
);

/** Generates a day with eaten and skipped meals, and that day rebalanced after each quick-add. */
const rebalanceArbitrary = weekPlanArbitrary
  .chain(({ profile, days }) =>
    fc.record({
      profile: fc.constant(profile),
      generatedDay: fc.constantFrom(...days),
      eatenMealCount: fc.nat(3),
      skippedIndex: fc.nat(9),
      quickAddKcals: fc.array(fc.integer({ min: 1, max: 2000 }), { minLength: 1, maxLength: 4 }),
    }),
  )
  .map(({ profile, generatedDay, eatenMealCount, skippedIndex, quickAddKcals }) => {
    const meals = generatedDay.meals.map((meal) =>
      meal.index < eatenMealCount
        ? markEaten(meal)
        : setMealSkipped(meal, meal.index === skippedIndex),
    );
    const day = { ...generatedDay, meals };
    const rebalancedDay = quickAddKcals
      .map((kcal, index) =>
        createQuickAddEntry(quickAddSchema.parse({ kcal }), {
          id: `entry-${index}`,
          name: 'Snack',
        }),
      )
      .reduce((result, entry) => rebalanceDay(upsertOffPlanEntry(result, entry), profile).day, day);
    return { day, rebalancedDay };
  });

test.each(FOOD_GROUPS)(
  'a swap to any %s staple that can supply the macro is within 5 g',
  (group) => {
    fc.assert(
      fc.property(mealArbitrary, (meal) => {
        const item = meal.items.find((candidate) => candidate.group === group);
        fc.pre(item !== undefined);
        const missingG = calculateMissingMacros(meal, item.id)[group];
        fc.pre(missingG > 0);

        const gaps = MACRO_SOURCES.filter((staple) => staple.group === group)
          .filter((staple) => sumNutrients([{ ...staple, grams: 1000 }])[group] >= missingG)
          .map((staple) => calculateMissingMacros(swapItem(meal, item.id, staple), null)[group]);

        expect(Math.max(...gaps.map(Math.abs))).toBeLessThanOrEqual(5);
      }),
      RUN_PARAMETERS,
    );
  },
);

test('a fit returns a valid meal for any added staples', () => {
  const additionArbitrary = fc.tuple(
    fc.constantFrom(...STAPLES),
    fc.integer({ min: 1, max: 2000 }),
  );

  fc.assert(
    fc.property(mealArbitrary, fc.array(additionArbitrary), (generatedMeal, additions) => {
      const meal = additions.reduce(
        (result, [food, grams]) => addItem(result, food, grams),
        generatedMeal,
      );

      expect(mealSchema.safeParse(fitMealToTarget(meal).meal).error).toBeUndefined();
    }),
    RUN_PARAMETERS,
  );
});

describe('repeated rebalancing', () => {
  test('changes no eaten item', () => {
    fc.assert(
      fc.property(rebalanceArbitrary, ({ day, rebalancedDay }) => {
        expect(rebalancedDay.meals.filter(hasEatenItem)).toEqual(day.meals.filter(hasEatenItem));
      }),
      RUN_PARAMETERS,
    );
  });

  test('keeps at least half of the calories of every meal', () => {
    fc.assert(
      fc.property(rebalanceArbitrary, ({ day, rebalancedDay }) => {
        for (const { id, items } of day.meals) {
          const { kcal } = sumNutrients(getMeal(rebalancedDay, id).items);
          expect(kcal).toBeGreaterThanOrEqual(sumNutrients(items).kcal / 2);
        }
      }),
      RUN_PARAMETERS,
    );
  });

  test('keeps the protein of every meal, within 5 g', () => {
    fc.assert(
      fc.property(rebalanceArbitrary, ({ day, rebalancedDay }) => {
        for (const { id, items, proteinG } of day.meals) {
          const { protein } = sumNutrients(getMeal(rebalancedDay, id).items);
          expect(protein).toBeGreaterThanOrEqual(
            Math.min(proteinG, sumNutrients(items).protein) - 5,
          );
        }
      }),
      RUN_PARAMETERS,
    );
  });

  test('returns a valid day', () => {
    fc.assert(
      fc.property(rebalanceArbitrary, ({ rebalancedDay }) => {
        expect(planDaySchema.safeParse(rebalancedDay).error).toBeUndefined();
      }),
      RUN_PARAMETERS,
    );
  });
});
