import type { Food, SuggestionSection } from '@macrocycle/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { FoodListItem } from './FoodListItem';
import type { FoodTargetProps } from './FoodTargetLoader';
import { SectionHeading } from './SectionHeading';

interface FoodSection {
  kind: SuggestionSection['kind'] | 'results';
  foods: readonly Food[];
}

type ListEntry =
  | { type: 'heading'; kind: FoodSection['kind'] }
  | { type: 'food'; food: Food; isFirst: boolean; isLast: boolean };

function toListEntries({ kind, foods }: FoodSection): ListEntry[] {
  if (foods.length === 0) return [];
  const foodEntries = foods.map<ListEntry>((food, index) => ({
    type: 'food',
    food,
    isFirst: index === 0,
    isLast: index === foods.length - 1,
  }));
  return [{ type: 'heading', kind }, ...foodEntries];
}

/** The props that the suggestions and the search results pass through to their list. */
export interface SharedListProps extends FoodTargetProps {
  header: ReactElement;
  onPick: (food: Food) => void;
}

interface FoodListProps extends SharedListProps {
  sections: readonly FoodSection[];
  /** A change scrolls the list to the top. */
  searchText?: string;
  footer?: ReactElement;
  onEndReached?: () => void;
}

export function FoodList({
  target,
  library,
  header,
  onPick,
  sections,
  searchText,
  footer,
  onEndReached,
}: FoodListProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ListEntry>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [searchText]);

  function renderEntry(entry: ListEntry): ReactElement {
    if (entry.type === 'heading') {
      return <SectionHeading title={t(`foodSearch.section.${entry.kind}`)} slot={target.slot} />;
    }
    const isFavorite = library.favorites.some(({ id }) => id === entry.food.id);
    return <FoodListItem {...entry} target={target} isFavorite={isFavorite} onPick={onPick} />;
  }

  return (
    <FlashList
      ref={listRef}
      data={sections.flatMap(toListEntries)}
      renderItem={({ item }) => renderEntry(item)}
      keyExtractor={(entry) => (entry.type === 'heading' ? entry.kind : entry.food.id)}
      getItemType={(entry) => entry.type}
      // The default would follow a food of the previous results to its new index.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.cardGap },
});
