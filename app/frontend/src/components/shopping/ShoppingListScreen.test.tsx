import { toInstant } from '@macrocycle/core';
import { screen } from '@testing-library/react-native';

import {
  FIRST_DAY,
  pressButton,
  pressControl,
  pressElement,
  renderApp,
  restartApp,
} from '@/testing';

const url = '/shopping-list';

function getChickenRow() {
  return screen.getByRole('checkbox', { name: /^Chicken breast/ });
}

test('the cart on Meals opens the list with raw weights', async () => {
  await renderApp({ url: '/meals' });

  await pressButton('Shopping list');

  expect(getChickenRow()).toHaveTextContent(/Chicken breast raw[\d.]+ k?g$/);
});

test("the cart opens next week's list while Meals shows next week", async () => {
  await renderApp({ url: '/meals' });
  await pressButton('Show the week after');

  await pressButton('Shopping list');

  expect(screen.getByText('Mar 15 – Mar 21')).toBeOnTheScreen();
});

test('imperial users see pounds beside the metric weight', async () => {
  await renderApp({ url, scenario: { ...FIRST_DAY, profile: { units: 'imperial' } } });

  expect(getChickenRow()).toHaveTextContent(/\d\.\d lb[\d.]+\sk?g$/);
});

test("a tick on Sunday's list is still there on Monday", async () => {
  const services = await renderApp({ url, now: toInstant('2027-03-14', '10:00') });
  await pressElement(getChickenRow());

  await restartApp(services, { url, now: toInstant('2027-03-15', '06:10') });

  expect(getChickenRow()).toBeChecked();
});

test('a tick applies to one week only', async () => {
  await renderApp({ url });
  await pressElement(getChickenRow());

  await pressControl('radio', 'Next week');

  expect(getChickenRow()).not.toBeChecked();
});

test('"Untick all" is reverted by Undo', async () => {
  await renderApp({ url });
  await pressElement(getChickenRow());

  await pressButton('Untick all');
  expect(getChickenRow()).not.toBeChecked();

  await pressButton('Undo');
  expect(getChickenRow()).toBeChecked();
});

test('shares the unticked items as text, by store section', async () => {
  const { files } = await renderApp({ url });
  await pressElement(getChickenRow());

  await pressButton("Share what's left");

  expect(files.sharedTexts[0]).toMatch(/^Shopping list, Mar 8 – Mar 14\n\nProduce\n- \w.*: \d/);
  expect(files.sharedTexts[0]).not.toContain('Chicken breast');
});

test("the empty list after Sunday's last meal leads to next week", async () => {
  await renderApp({
    url,
    now: toInstant('2027-03-14', '21:00'),
    scenario: { ...FIRST_DAY, adherenceShare: 1 },
  });
  await pressControl('radio', 'Rest of this week');

  await pressButton('Shop for next week');

  expect(getChickenRow()).toBeOnTheScreen();
});
