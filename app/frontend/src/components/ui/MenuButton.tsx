import type { ReactNode } from 'react';

import type { MenuProps } from '@/services/nativeControls';
import { useServices } from '@/services/services';

import { IconCircle, type IconCircleProps } from './IconButton';

type MenuButtonProps = Omit<MenuProps, 'children'> & Partial<IconCircleProps>;

/** An icon button that opens the platform's menu of `actions`. */
export function MenuButton({
  label,
  actions,
  icon = 'ellipsis-horizontal',
  ...iconProps
}: MenuButtonProps): ReactNode {
  const { Menu } = useServices().nativeControls;
  return (
    <Menu label={label} actions={actions}>
      <IconCircle icon={icon} {...iconProps} />
    </Menu>
  );
}
