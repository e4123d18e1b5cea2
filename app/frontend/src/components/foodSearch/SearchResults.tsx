import { normalizeBarcode, type FoodFilters, type LocalFoodIndex } from '@macrocycle/core';
import type { ReactNode } from 'react';

import { FoodList, type SharedListProps } from './FoodList';
import { openCustomFood } from './navigation';
import { ResultsFooter } from './ResultsFooter';
import { useFoodSearch } from './useFoodSearch';

interface SearchResultsProps extends SharedListProps {
  index: LocalFoodIndex;
  text: string;
  filters: FoodFilters;
  onClearFilters: () => void;
  onQuickAdd?: () => void;
}

export function SearchResults({
  index,
  text,
  filters,
  onClearFilters,
  onQuickAdd,
  ...listProps
}: SearchResultsProps): ReactNode {
  const search = useFoodSearch(index, text, filters);
  const isFiltered = filters.group !== null || filters.staplesOnly;

  function createFood(): void {
    const barcode = normalizeBarcode(text);
    openCustomFood(listProps.target, barcode ? { barcode } : { name: text });
  }

  return (
    <FoodList
      {...listProps}
      sections={[{ kind: 'results', foods: search.foods }]}
      searchText={text}
      onEndReached={search.catalogStatus === 'partial' ? search.fetchNextPage : undefined}
      footer={
        <ResultsFooter
          search={search}
          text={text}
          onClearFilters={isFiltered ? onClearFilters : undefined}
          onCreateFood={createFood}
          onQuickAdd={onQuickAdd}
        />
      }
    />
  );
}
