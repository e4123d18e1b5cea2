import type { FoodLibrary, PlanDay, SavedFood } from '@macrocycle/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryContent, Screen, StackHeader } from '@/components/ui';
import { useActivePlan } from '@/queries/activePlan';
import { useFoodLibrary } from '@/queries/foodLibrary';
import { usePlanDay } from '@/queries/plan';

import {
  parseTargetDate,
  resolveFoodTarget,
  type FoodTarget,
  type FoodTargetParams,
} from './foodTarget';

export interface FoodTargetProps {
  target: FoodTarget;
  library: FoodLibrary<SavedFood>;
}

interface ResolvedTargetProps {
  params: FoodTargetParams;
  day: PlanDay | null;
  children: (target: FoodTarget) => ReactNode;
}

function ResolvedTarget({ params, day, children }: ResolvedTargetProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useActivePlan();
  // Resolved once, because a swap removes `params.itemId` from `day` before the screen closes.
  const [target] = useState(() => day && resolveFoodTarget(params, day, today));
  if (target) return children(target);
  return (
    <Screen header={<StackHeader dismissal="close" />}>
      <EmptyState
        icon="restaurant-outline"
        title={t('foodSearch.unavailable')}
        description={t('foodSearch.unavailableHint')}
        action={{ label: t('common.back'), onPress: () => router.back() }}
      />
    </Screen>
  );
}

interface FoodTargetLoaderProps {
  children: (props: FoodTargetProps) => ReactNode;
}

/** Renders the screen `children` for the target in the route parameters, once it is loaded. */
export function FoodTargetLoader({ children }: FoodTargetLoaderProps): ReactNode {
  const params = useLocalSearchParams<FoodTargetParams>();
  const { today } = useActivePlan();
  const dayQuery = usePlanDay(parseTargetDate(params) ?? today);
  const libraryQuery = useFoodLibrary();
  const library = libraryQuery.data;

  if (dayQuery.data === undefined || library === undefined) {
    return (
      <Screen header={<StackHeader dismissal="close" />}>
        <QueryContent<unknown> query={library ? dayQuery : libraryQuery}>{() => null}</QueryContent>
      </Screen>
    );
  }
  return (
    <ResolvedTarget key={JSON.stringify(params)} params={params} day={dayQuery.data}>
      {(target) => children({ target, library })}
    </ResolvedTarget>
  );
}
