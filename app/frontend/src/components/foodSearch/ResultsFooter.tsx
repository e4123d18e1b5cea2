import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Chip, Column, EmptyState, Row, Skeleton, Text } from '@/components/ui';
import { SPACING } from '@/constants/layout';

import type { FoodSearch } from './useFoodSearch';

interface ResultsFooterProps {
  search: FoodSearch;
  text: string;
  /** Undefined if no filter is set. */
  onClearFilters?: () => void;
  onCreateFood: () => void;
  /** Undefined if the food is for a meal. */
  onQuickAdd?: () => void;
}

function NoResults({
  search,
  text,
  onClearFilters,
  onCreateFood,
  onQuickAdd,
}: ResultsFooterProps): ReactNode {
  const { t } = useTranslation();
  const createAction = { label: t('customFoods.create'), onPress: onCreateFood };
  const scope = search.catalogStatus === 'complete' ? 'unfiltered' : 'savedOnly';
  return (
    <>
      <EmptyState
        icon="search"
        title={t('foodSearch.noResults', { text })}
        description={t(`foodSearch.noResultsHint.${onClearFilters ? 'filtered' : scope}`)}
        action={
          onClearFilters
            ? { label: t('foodSearch.clearFilters'), onPress: onClearFilters }
            : createAction
        }
      />
      {onClearFilters && <Button variant="secondary" icon="add" {...createAction} />}
      {onQuickAdd && (
        <Button
          variant="secondary"
          icon="flash-outline"
          label={t('foodSearch.quickAddInstead')}
          onPress={onQuickAdd}
        />
      )}
    </>
  );
}

function EndOfResults({ onClearFilters, onCreateFood, onQuickAdd }: ResultsFooterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={4}>
      <Text variant="caption" color="textMuted" align="center">
        {t('foodSearch.notListed')}
      </Text>
      <Row wrap justify="center">
        {onClearFilters && (
          <Chip icon="search" label={t('foodSearch.clearFilters')} onPress={onClearFilters} />
        )}
        <Chip icon="add" label={t('customFoods.create')} onPress={onCreateFood} />
        {onQuickAdd && (
          <Chip icon="flash-outline" label={t('foodSearch.quickAdd')} onPress={onQuickAdd} />
        )}
      </Row>
    </Column>
  );
}

/** The state of the catalog request and, after the last result, the ways to find more. */
export function ResultsFooter(props: ResultsFooterProps): ReactNode {
  const { t } = useTranslation();
  const { foods, catalogStatus, fetchNextPage } = props.search;
  if (catalogStatus === 'loading') return <Skeleton />;
  if (catalogStatus === 'partial') {
    return <Button variant="secondary" label={t('foodSearch.showMore')} onPress={fetchNextPage} />;
  }
  return (
    <Column gap={SPACING.cardGap}>
      {catalogStatus === 'failed' && (
        <Banner
          icon="alert-circle-outline"
          message={t('foodSearch.incomplete')}
          action={{ label: t('common.tryAgain'), onPress: fetchNextPage }}
        />
      )}
      {foods.length === 0 ? <NoResults {...props} /> : <EndOfResults {...props} />}
    </Column>
  );
}
