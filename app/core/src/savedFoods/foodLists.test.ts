import { createCatalogFood } from '../testing/createCatalogFood';
import { getStaple, RICE_ID } from '../testing/mealFixtures';
import { appendCatalogFoods } from './foodLists';

test('catalog foods follow the local foods without reordering or repeating them', () => {
  const cachedFood = createCatalogFood({ id: 'f1' });
  const newFood = createCatalogFood({ id: 'f2' });

  expect(appendCatalogFoods([cachedFood], [newFood, cachedFood])).toEqual([cachedFood, newFood]);
});

test('the catalog does not add the other state of a listed staple', () => {
  const rice = getStaple(RICE_ID);

  expect(appendCatalogFoods([rice], [getStaple('white-rice-dry')])).toEqual([rice]);
});
