import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

export type ScrollRef = RefObject<KeyboardAwareScrollViewRef | null>;

interface ScrollAnchors {
  /** For the view that holds all of the scrolled content. */
  listRef: RefObject<View | null>;
  nextMealRef: RefObject<View | null>;
}

/**
 * Scrolls to the next meal, or to the top without one: on mount, and on focus if `nextMealId`
 * changed while the screen was unfocused. A change on the focused screen never moves the list.
 */
export function useScrollToNextMeal(
  scrollRef: ScrollRef,
  nextMealId: string | null,
): ScrollAnchors {
  const isFocused = useIsFocused();
  const listRef = useRef<View>(null);
  const nextMealRef = useRef<View>(null);
  const mealIdAtBlurRef = useRef<string | null>(undefined);

  const scrollToNextMeal = useEffectEvent(() => {
    if (mealIdAtBlurRef.current === nextMealId) return;
    if (nextMealRef.current && listRef.current) {
      nextMealRef.current.measureLayout(listRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y, animated: false }),
      );
    } else {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  });
  const recordNextMeal = useEffectEvent(() => {
    mealIdAtBlurRef.current = nextMealId;
  });

  useEffect(() => {
    if (!isFocused) return;
    // The native scroll view has its content size one frame after the commit.
    const frameId = requestAnimationFrame(() => scrollToNextMeal());
    return () => {
      cancelAnimationFrame(frameId);
      recordNextMeal();
    };
  }, [isFocused]);

  return { listRef, nextMealRef };
}
