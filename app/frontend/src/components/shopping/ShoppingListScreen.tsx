import { addDays, getWeekEndDate } from '@macrocycle/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWeekRangeText } from '@/components/meals/useWeekRangeText';
import { EmptyState, QueryContent, Screen, SegmentedControl, StackHeader } from '@/components/ui';
import { useActivePlan } from '@/queries/activePlan';
import { useEnsureNextWeek } from '@/queries/plan';
import { useShoppingList } from '@/queries/shoppingList';

import { ShareListButton } from './ShareListButton';
import { ShoppingSections } from './ShoppingSections';

const WEEKS = ['current', 'next'] as const;
type Week = (typeof WEEKS)[number];

export function ShoppingListScreen(): ReactNode {
  const { t } = useTranslation();
  const { today } = useActivePlan();
  const { mutate: ensureNextWeek } = useEnsureNextWeek();
  const params = useLocalSearchParams();
  const [week, setWeek] = useState<Week>(params.week === 'next' ? 'next' : 'current');
  const startDate = week === 'next' ? addDays(getWeekEndDate(today), 1) : today;
  const listQuery = useShoppingList(startDate);
  const list = listQuery.data?.sections.length ? listQuery.data : null;
  const dateRange = useWeekRangeText(startDate);

  function selectWeek(selectedWeek: Week): void {
    if (selectedWeek === 'next') ensureNextWeek(undefined, () => setWeek('next'));
    else setWeek(selectedWeek);
  }

  return (
    <Screen
      header={<StackHeader title={t('shopping.title')} subtitle={dateRange} />}
      footer={list && <ShareListButton list={list} dateRange={dateRange} />}
    >
      <SegmentedControl
        label={t('shopping.weekLabel')}
        options={WEEKS.map((value) => ({ value, label: t(`shopping.week.${value}`) }))}
        value={week}
        onChange={selectWeek}
      />
      <QueryContent query={listQuery}>
        {() =>
          list ? (
            <ShoppingSections list={list} />
          ) : (
            <EmptyState
              icon="cart-outline"
              title={t(`shopping.empty.${week}.title`)}
              description={t(`shopping.empty.${week}.description`)}
              action={{
                label: t(`shopping.empty.${week}.action`),
                onPress: () => selectWeek('next'),
              }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
