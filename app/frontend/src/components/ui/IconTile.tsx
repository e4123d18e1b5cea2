import type { ReactNode } from 'react';

import { getTintColor, type ColorName } from '@/constants/colors';

import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { useTheme } from './theme';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

/** An icon on a tinted rounded square. */
export function IconTile({ icon, color = 'accentText', size = 40 }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = getTintColor(colors, color);
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      <Icon name={icon} size={size * 0.55} color={color} />
    </Column>
  );
}
