import { Tabs } from 'expo-router';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, useTheme } from '@/components/ui';
import { TEXT_VARIANTS } from '@/constants/typography';

const TAB_BAR_HEIGHT = 60;
/** The other tabs render in the background after this delay, so that they open at once. */
const PRELOAD_DELAY_MS = 200;

const TABS = [
  { routeName: 'index', titleKey: 'tabs.summary', icon: 'home' },
  { routeName: 'meals', titleKey: 'tabs.meals', icon: 'restaurant' },
  { routeName: 'progress', titleKey: 'tabs.progress', icon: 'stats-chart' },
  { routeName: 'settings', titleKey: 'tabs.settings', icon: 'settings' },
] as const;

export function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isLazy, setIsLazy] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => startTransition(() => setIsLazy(false)), PRELOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        lazy: isLazy,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...TEXT_VARIANTS.captionStrong, fontSize: 12 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 3 },
      }}
    >
      {TABS.map(({ routeName, titleKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(titleKey),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'accentText' : 'textMuted'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
