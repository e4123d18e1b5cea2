import { act } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';

import { advanceTime } from './interactions';

export async function openRoute(href: Href) {
  act(() => router.navigate(href));
  await advanceTime();
}
