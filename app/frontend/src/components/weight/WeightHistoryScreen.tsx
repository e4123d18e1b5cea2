import { listWeightWeeks, type WeightEntry } from '@macrocycle/core';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, IconButton, QueryContent, Screen, StackHeader } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useLatestWeightEntries } from '@/queries/weightEntries';

import { LogWeightSheet } from './LogWeightSheet';
import { SCALE_ICON } from './scaleIcon';
import { WeightWeekCard } from './WeightWeekCard';

const PAGE_ENTRY_COUNT = 120;

export function WeightHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const [entryLimit, setEntryLimit] = useState(PAGE_ENTRY_COUNT);
  const [openSheet, setOpenSheet] = useState<{ entry?: WeightEntry } | null>(null);
  const entriesQuery = useLatestWeightEntries(entryLimit);
  const entries = entriesQuery.data ?? [];
  const logAction = { label: t('weight.log'), onPress: () => setOpenSheet({}) };

  function loadNextPage(): void {
    if (entries.length === entryLimit) setEntryLimit(entryLimit + PAGE_ENTRY_COUNT);
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={t('weight.history.title')}
          actions={<IconButton icon="add" variant="filled" {...logAction} />}
        />
      }
    >
      <FlashList
        data={listWeightWeeks(entries)}
        keyExtractor={(week) => week.startDate}
        renderItem={({ item }) => (
          <WeightWeekCard week={item} onEntryPress={(entry) => setOpenSheet({ entry })} />
        )}
        ListEmptyComponent={
          <QueryContent query={entriesQuery}>
            {() => (
              <EmptyState
                icon={SCALE_ICON}
                title={t('weight.history.emptyTitle')}
                description={t('weight.history.emptyDescription')}
                action={logAction}
              />
            )}
          </QueryContent>
        }
        // Otherwise a new first week would be inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        contentContainerStyle={styles.content}
      />
      {openSheet && <LogWeightSheet entry={openSheet.entry} onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen },
});
