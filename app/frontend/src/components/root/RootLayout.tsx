import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from '@react-navigation/native';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { RecoveryScreen } from '@/components/recovery/RecoveryScreen';
import { SheetProvider, ToastProvider, useTheme } from '@/components/ui';
import { ActivePlanContext, useActivePlanQuery } from '@/queries/activePlan';
import { useRefetchDatabaseQueries } from '@/queries/database';
import { useEntitlementQuery, useEntitlementSync } from '@/queries/entitlement';
import { useSettingsQuery } from '@/queries/settings';

function RootStack({ hasProfile }: { hasProfile: boolean }): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { background, surface: card, text, border } = colors;
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background, card, text, border },
  };
  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={navigationTheme.dark ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={hasProfile}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={!hasProfile}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </NavigationThemeProvider>
  );
}

/** Keeps the splash screen until the stored data is read, then shows onboarding or the tabs. */
export function RootLayout(): ReactNode {
  const { data: activePlan, error } = useActivePlanQuery();
  const { isFetched: areSettingsFetched } = useSettingsQuery();
  const { isFetched: isEntitlementFetched } = useEntitlementQuery();
  const refetchDatabaseQueries = useRefetchDatabaseQueries();
  const isReady = activePlan !== undefined && areSettingsFetched && isEntitlementFetched;

  useEntitlementSync();
  useEffect(() => {
    if (isReady || error) hideSplashScreen();
  }, [isReady, error]);

  if (!isReady) {
    return (
      error && <RecoveryScreen cause="database" error={error} onRetry={refetchDatabaseQueries} />
    );
  }
  return (
    <ActivePlanContext value={activePlan}>
      <ToastProvider>
        <SheetProvider>
          <RootStack hasProfile={activePlan !== null} />
        </SheetProvider>
      </ToastProvider>
    </ActivePlanContext>
  );
}

export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return <RecoveryScreen cause="render" error={error} onRetry={retry} />;
}
