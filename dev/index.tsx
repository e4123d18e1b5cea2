import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// Each root imports modules that fail to load on the other platform.
const DevApp = lazy(() =>
  Platform.OS === 'web' ? import('./browser/BrowserApp') : import('./phone/PhoneApp'),
);

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
