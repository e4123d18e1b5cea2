import type { FoodGroup } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { IconTile, useTheme } from '@/components/ui';

import { getFoodIconName } from './foodIconName';

const MIN_WINDOW_WIDTH = 360;

interface FoodIconProps {
  foodId: string;
  group: FoodGroup;
}

/** A food's icon in its group's color. Renders nothing with large text or in a narrow window. */
export function FoodIcon({ foodId, group }: FoodIconProps): ReactNode {
  const { isLargeText } = useTheme();
  const { width } = useWindowDimensions();
  if (isLargeText || width < MIN_WINDOW_WIDTH) return null;
  return <IconTile color={group} icon={{ material: getFoodIconName(foodId, group) }} />;
}
