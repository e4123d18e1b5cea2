import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ICON_FONT_ASSETS, ThemeProvider } from '@/components/ui';
import { FONT_ASSETS } from '@/constants/typography';
import { i18n } from '@/i18n';
import { FormatterProvider } from '@/i18n/useFormatter';
import { createQueryClient, subscribeToDeviceState } from '@/queries/queryClient';
import { useSettings } from '@/queries/settings';
import { ServicesContext, useServices, type Services } from '@/services/services';

function SettingsThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { nativeControls } = useServices();
  const { colorMode, textScale } = useSettings();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  // After a font error the app still works, in the system font.
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });

  useEffect(() => {
    nativeControls.setColorScheme(colorMode === 'system' ? 'unspecified' : colorMode);
  }, [nativeControls, colorMode]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <ThemeProvider
      colorScheme={colorMode === 'system' ? systemColorScheme : colorMode}
      textScale={textScale}
    >
      {children}
    </ThemeProvider>
  );
}

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** The contexts above the router, which its error boundary can therefore use too. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => subscribeToDeviceState(services.network), [services.network]);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>
          <FormatterProvider>
            <GestureHandlerRootView>
              {/* On iOS, preloading can show the keyboard over the splash screen. */}
              <KeyboardProvider preload={false}>
                <SettingsThemeProvider>{children}</SettingsThemeProvider>
              </KeyboardProvider>
            </GestureHandlerRootView>
          </FormatterProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
