import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Services } from '@/services/services';

import { AppProviders } from './AppProviders';

void preventAutoHideAsync();

// An explicit context lets an entry point outside this Expo project render the same routes.
const ROUTES = require.context('../../app');

/** The root component of every entry point. */
export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={ROUTES} />
    </AppProviders>
  );
}
