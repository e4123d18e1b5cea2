import { localDateSchema } from '@macrocycle/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWeekChoice } from '@/components/meals/useWeekChoice';
import { useWeekRangeText } from '@/components/meals/useWeekRangeText';
import { EmptyState, QueryContent, Screen, SegmentedControl, StackHeader } from '@/components/ui';
import { useActivePlan } from '@/queries/activePlan';
import { useShoppingList } from '@/queries/shoppingList';

import { ShareListButton } from './ShareListButton';
import { ShoppingSections } from './ShoppingSections';

export function ShoppingListScreen(): ReactNode {
  const { t } = useTranslation();
  const { today } = useActivePlan();
  const { date } = useLocalSearchParams();
  const initialDate = localDateSchema.safeParse(date).data ?? today;
  const { startDate, nextWeekStartDate, options, selectStartDate } = useWeekChoice(initialDate);
  const listQuery = useShoppingList(startDate);
  const list = listQuery.data?.sections.length ? listQuery.data : null;
  const dateRange = useWeekRangeText(startDate);
  const nextWeekAction = {
    label: t('shopping.empty.action'),
    onPress: () => selectStartDate(nextWeekStartDate),
  };

  return (
    <Screen
      header={<StackHeader title={t('shopping.title')} subtitle={dateRange} />}
      footer={list && <ShareListButton list={list} dateRange={dateRange} />}
    >
      <SegmentedControl
        label={t('shopping.weekLabel')}
        options={options}
        value={startDate}
        onChange={selectStartDate}
      />
      <QueryContent query={listQuery}>
        {() =>
          list ? (
            <ShoppingSections list={list} />
          ) : (
            <EmptyState
              icon="cart-outline"
              title={t('shopping.empty.title')}
              description={t('shopping.empty.description')}
              action={startDate === today ? nextWeekAction : undefined}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
