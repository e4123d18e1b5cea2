import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ComponentType } from 'react';
import { Platform } from 'react-native';

/** Each root imports modules that fail to load on the other platform. */
async function loadRoot(): Promise<{ default: ComponentType }> {
  if (Platform.OS !== 'web') {
    const { PhoneApp } = await import('./phone/PhoneApp');
    return { default: PhoneApp };
  }
  const { BrowserApp } = await import('./browser/BrowserApp');
  return { default: BrowserApp };
}

const DevApp = lazy(loadRoot);

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
