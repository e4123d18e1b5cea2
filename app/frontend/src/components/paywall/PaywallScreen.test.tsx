import { PRODUCT_IDS, toInstant } from '@macrocycle/core';
import { act, fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  type TestServices,
} from '@/testing';

const SUBSCRIBE_YEARLY = 'Subscribe for $59.99 a year';

async function openPaywall(): Promise<TestServices> {
  const services = await renderApp();
  await pressButton('Assistant');
  return services;
}

test('the bot icon opens the Paywall with the store prices without an entitlement', async () => {
  await openPaywall();

  expect(screen).toHavePathname('/paywall');
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
    /Yearly.*Save 50%.*\$5\.00 a month.*\$59\.99/,
  );
});

test('a purchase opens the requested route even if secure storage rejects the write', async () => {
  const { secureStorage } = await openPaywall();
  jest.spyOn(secureStorage, 'setItem').mockRejectedValue(new Error('The keychain is locked'));

  await pressButton(SUBSCRIBE_YEARLY);

  expect(screen).toHavePathname('/assistant');
});

test('the slow write of an earlier store report does not overwrite a purchase', async () => {
  const { billing, secureStorage } = await openPaywall();
  jest
    .spyOn(secureStorage, 'setItem')
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1000)));
  await act(() => billing.simulateRefund());

  await pressButton(SUBSCRIBE_YEARLY);
  await advanceTime(1000);

  expect(screen).toHavePathname('/assistant');
});

test('a double tap purchases the selected product once', async () => {
  const { billing } = await openPaywall();
  const purchase = jest.spyOn(billing, 'purchase');
  await pressControl('radio', /Monthly/);

  fireEvent.press(screen.getByText('Subscribe for $9.99 a month'));
  await pressButton('Subscribe for $9.99 a month');

  expect(purchase.mock.calls).toEqual([[PRODUCT_IDS.monthly]]);
});

test('a refused purchase shows the cause and grants nothing', async () => {
  const { billing } = await openPaywall();
  billing.outcome = 'refused';

  await pressButton(SUBSCRIBE_YEARLY);

  expect(screen.getByText(/The purchase didn't go through/)).toBeOnTheScreen();
  expect(screen).toHavePathname('/paywall');
});

test('a pending purchase opens the requested route only once it is approved', async () => {
  const { billing } = await openPaywall();
  billing.outcome = 'pending';
  await pressButton(SUBSCRIBE_YEARLY);
  expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();

  await act(() => billing.simulatePurchase(PRODUCT_IDS.yearly));
  await advanceTime();

  expect(screen).toHavePathname('/assistant');
});

test('Try again loads the prices after a store outage', async () => {
  const { billing } = await renderApp();
  billing.outcome = 'unavailable';
  await pressButton('Assistant');
  billing.outcome = 'success';

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: SUBSCRIBE_YEARLY })).toBeEnabled();
});

test.each([
  { next: '/progress', expected: '/progress' },
  { next: '/unknown', expected: '/' },
])('a purchase with next=$next opens $expected', async ({ next, expected }) => {
  await renderApp({ url: `/paywall?next=${next}` });

  await pressButton(SUBSCRIBE_YEARLY);

  expect(screen).toHavePathname(expected);
});

test.each([
  { date: '2028-03-07', expected: '/assistant' },
  { date: '2028-03-09', expected: '/paywall' },
])('the stored entitlement alone opens $expected on $date', async ({ date, expected }) => {
  const services = await renderApp({ isPro: true });
  services.billing.outcome = 'unavailable';

  await restartApp(services, { url: '/assistant', now: toInstant(date, '12:00') });

  expect(screen).toHavePathname(expected);
});

describe('Settings', () => {
  test('Restore purchases activates a subscription that the store had not reported', async () => {
    const { billing } = await renderApp({ url: '/settings' });
    billing.outcome = 'unavailable';
    await billing.simulatePurchase(PRODUCT_IDS.yearly);
    billing.outcome = 'success';

    await pressButton('Restore purchases');

    expect(screen.getByText('Yearly · paid until March 8, 2028')).toBeOnTheScreen();
  });

  test("Manage subscription opens the page of the platform's store", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApp({ url: '/settings', isPro: true });

    await pressControl('link', 'Manage subscription');

    expect(openUrl).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://apps.apple.com/account/subscriptions',
        android:
          'https://play.google.com/store/account/subscriptions?sku=macrocycle_pro_yearly&package=app.macrocycle.mobile',
      }),
    );
  });
});
