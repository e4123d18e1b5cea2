import type { FoodEntry } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { FoodIcon } from './FoodIcon';

const MIN_WINDOW_WIDTH = 360;

/** The icon of a row that also holds controls. In a narrow window, the name gets its space. */
export function EntryIcon({ entry }: { entry: FoodEntry }): ReactNode {
  const { width } = useWindowDimensions();
  return width >= MIN_WINDOW_WIDTH && <FoodIcon foodId={entry.foodId} group={entry.group} />;
}
