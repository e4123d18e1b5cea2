import { getSlotGroup, MAX_FOOD_QUERY_LENGTH, type FoodFilters } from '@macrocycle/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuickAddSheet } from '@/components/offPlan/QuickAddSheet';
import { useOffPlanActions } from '@/components/offPlan/useOffPlanActions';
import { Banner, Button, EmptyState, Screen } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useLocalFoodIndex } from '@/queries/foodSearch';
import { useIsOnline } from '@/queries/network';
import { useSettings, useUpdateSettings } from '@/queries/settings';

import { FilterBar } from './FilterBar';
import { FoodSearchHeader } from './FoodSearchHeader';
import type { FoodTarget } from './foodTarget';
import { FoodTargetLoader, type FoodTargetProps } from './FoodTargetLoader';
import { openScanner } from './navigation';
import { SearchBox } from './SearchBox';
import { SearchResults } from './SearchResults';
import { Suggestions } from './Suggestions';
import { useFoodPicker } from './useFoodPicker';

/** Starts on the group of `slot`, and stores `staplesOnly` for the next visit. */
function useFoodFilters({ slot }: FoodTarget): [FoodFilters, (filters: FoodFilters) => void] {
  const { isStaplesFilterEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const [filters, setFilters] = useState<FoodFilters>({
    group: slot && getSlotGroup(slot),
    staplesOnly: isStaplesFilterEnabled,
  });

  function changeFilters(newFilters: FoodFilters): void {
    setFilters(newFilters);
    if (newFilters.staplesOnly !== filters.staplesOnly) {
      updateSettings.mutate({ isStaplesFilterEnabled: newFilters.staplesOnly });
    }
  }

  return [filters, changeFilters];
}

function TextTooLong({ onClear }: { onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.message}>
      <EmptyState
        icon="cut-outline"
        title={t('foodSearch.tooLong')}
        description={t('foodSearch.tooLongHint', { maxLength: MAX_FOOD_QUERY_LENGTH })}
        action={{ label: t('foodSearch.startOver'), onPress: onClear }}
      />
    </View>
  );
}

function FoodSearchContent({ target, library }: FoodTargetProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const index = useLocalFoodIndex(library.customFoods);
  const { pickFood, gramsSheet } = useFoodPicker(target, () => router.back());
  const { logEntry } = useOffPlanActions(target.date, () => router.back());
  const [filters, changeFilters] = useFoodFilters(target);
  const [typedText, setTypedText] = useState('');
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
  const text = typedText.trim();
  const openQuickAdd = target.slot ? undefined : () => setIsQuickAddOpen(true);

  function renderList(): ReactNode {
    if (text.length > MAX_FOOD_QUERY_LENGTH) {
      return <TextTooLong onClear={() => setTypedText('')} />;
    }
    const header = <FilterBar filters={filters} onChange={changeFilters} />;
    const listProps = { target, library, filters, header, onPick: pickFood };
    if (text === '') return <Suggestions {...listProps} />;
    return (
      <SearchResults
        {...listProps}
        index={index}
        text={text}
        onClearFilters={() => changeFilters({ group: null, staplesOnly: false })}
        onQuickAdd={openQuickAdd}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <FoodSearchHeader target={target} group={filters.group} />
          <SearchBox
            text={typedText}
            onChangeText={setTypedText}
            onScanPress={() => openScanner(target)}
          />
          {!isOnline && <Banner icon="cloud-offline-outline" message={t('foodSearch.offline')} />}
        </>
      }
      footer={
        openQuickAdd &&
        text === '' && (
          <Button
            variant="secondary"
            icon="flash-outline"
            label={t('foodSearch.quickAdd')}
            onPress={openQuickAdd}
          />
        )
      }
    >
      {renderList()}
      {gramsSheet}
      {isQuickAddOpen && (
        <QuickAddSheet
          initialName={text}
          onSave={logEntry}
          onClose={() => setIsQuickAddOpen(false)}
        />
      )}
    </Screen>
  );
}

export function FoodSearchScreen(): ReactNode {
  return <FoodTargetLoader>{(props) => <FoodSearchContent {...props} />}</FoodTargetLoader>;
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.screen },
});
