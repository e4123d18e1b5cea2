import path from 'node:path';

import { PRODUCT_IDS } from '@macrocycle/core';
import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { useLayoutEffect } from 'react';
import { AppState } from 'react-native';

import { AppProviders } from '@/components/root/AppProviders';

import { advanceTime } from './interactions';
import { createTestDatabase, DEFAULT_NOW, FIRST_DAY, type Scenario } from './testDatabase';
import { createTestServices, type TestServices } from './testServices';

interface RenderOptions {
  url?: string;
  now?: Date;
  /** Null for a new user. Ignored with `services`. */
  scenario?: Scenario | null;
  isPro?: boolean;
  services?: TestServices;
}

/** Renders the whole app, with its real routes on real SQLite, under fake timers. */
export async function renderApp(options: RenderOptions = {}): Promise<TestServices> {
  const { url = '/', now = DEFAULT_NOW, scenario = FIRST_DAY } = options;
  jest.useFakeTimers({ now });
  const services = options.services ?? createTestServices(await createTestDatabase(scenario, now));
  if (options.isPro) await services.billing.simulatePurchase(PRODUCT_IDS.yearly);

  jest.mocked(AppState.addEventListener).mockClear();
  renderRouter(path.resolve(__dirname, '../app'), {
    initialUrl: url,
    wrapper: function Providers({ children }) {
      // renderRouter installs new fake timers at the real time, just before the first render.
      useLayoutEffect(() => jest.setSystemTime(now), []);
      return <AppProviders services={services}>{children}</AppProviders>;
    },
  });
  await advanceTime();
  return services;
}

/** Unmounts the app and launches it again on the same `services`. */
export async function restartApp(
  services: TestServices,
  options: Pick<RenderOptions, 'url' | 'now'> = {},
) {
  const now = new Date();
  screen.unmount();
  await renderApp({ now, ...options, services });
}
