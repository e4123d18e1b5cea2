import { listSuggestions, type FoodFilters } from '@macrocycle/core';
import intersectionBy from 'lodash/intersectionBy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useActivePlan } from '@/queries/activePlan';
import { useSettings } from '@/queries/settings';

import { FoodList, type SharedListProps } from './FoodList';

interface SuggestionsProps extends SharedListProps {
  filters: FoodFilters;
}

/** The list before any typing. */
export function Suggestions({ filters, ...listProps }: SuggestionsProps): ReactNode {
  const { library, target } = listProps;
  const { t } = useTranslation();
  const { foodPreferences } = useActivePlan().profile;
  const { preferredFoodIds } = useSettings();
  const { favorites, recents, customFoods } = library;
  // A food that is picked or marked favorite in this list stays in its section until the next visit.
  const [initialLibrary] = useState(library);
  const sections = listSuggestions(
    {
      favorites: intersectionBy(favorites, initialLibrary.favorites, 'id'),
      recents: intersectionBy(recents, initialLibrary.recents, 'id'),
      customFoods,
    },
    { ...filters, slot: target.slot, foodPreferences, preferredFoodIds },
  );
  const emptyState = (
    <EmptyState
      icon="search"
      title={t('foodSearch.noSuggestions')}
      description={t('foodSearch.noSuggestionsHint')}
    />
  );
  return (
    <FoodList
      {...listProps}
      sections={sections}
      footer={sections.length === 0 ? emptyState : undefined}
    />
  );
}
