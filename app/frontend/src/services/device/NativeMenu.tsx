import { MenuView } from '@react-native-menu/menu';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { useTheme } from '@/components/ui';

import type { MenuProps } from '../nativeControls';

export function NativeMenu({ label, actions, children }: MenuProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  return (
    <MenuView
      isAnchoredToRight
      themeVariant={colorScheme}
      actions={actions.map(({ title, symbolName, isDestructive }) => ({
        id: title,
        title,
        image: Platform.select({ ios: symbolName }),
        imageColor: isDestructive ? colors.danger : colors.text,
        attributes: { destructive: Boolean(isDestructive) },
      }))}
      onPressAction={({ nativeEvent }) =>
        actions.find(({ title }) => title === nativeEvent.event)?.onPress()
      }
    >
      <View accessible role="button" aria-label={label}>
        {children}
      </View>
    </MenuView>
  );
}
