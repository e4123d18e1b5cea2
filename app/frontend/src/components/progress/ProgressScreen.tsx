import { getPeriodStartDate, PROGRESS_DAY_COUNTS } from '@macrocycle/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LatestInsights } from '@/components/insights/LatestInsights';
import {
  Button,
  IconButton,
  QueryContent,
  Screen,
  SegmentedControl,
  TabHeader,
  useTheme,
} from '@/components/ui';
import { LogWeightSheet } from '@/components/weight/LogWeightSheet';
import { usePlanText } from '@/components/yourPlan/usePlanText';
import { useActivePlan } from '@/queries/activePlan';
import { useProgressPlanDays } from '@/queries/progress';
import { useLatestWeightEntries } from '@/queries/weightEntries';

import { MacrosSection } from './MacrosSection';
import { WeightSection } from './WeightSection';

const DEFAULT_DAY_COUNT = 30;

function ProgressHeader({ onLogWeight }: { onLogWeight: () => void }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { weekLabel } = usePlanText();
  const buttonProps = { icon: 'add', label: t('weight.log'), onPress: onLogWeight } as const;
  return (
    <TabHeader
      title={t('tabs.progress')}
      overline={weekLabel}
      actions={
        isLargeText ? (
          <IconButton variant="filled" {...buttonProps} />
        ) : (
          <Button isCompact {...buttonProps} />
        )
      }
    />
  );
}

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation();
  const { today } = useActivePlan();
  const entriesQuery = useLatestWeightEntries();
  const planDaysQuery = useProgressPlanDays(today);
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  return (
    <Screen header={<ProgressHeader onLogWeight={openSheet} />}>
      <SegmentedControl
        label={t('progress.period')}
        options={PROGRESS_DAY_COUNTS.map((value) => ({
          value,
          label: t('progress.dayCount', { dayCount: value }),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <QueryContent query={entriesQuery}>
        {(entries) => (
          <WeightSection entries={entries} dayCount={dayCount} onLogWeight={openSheet} />
        )}
      </QueryContent>
      <QueryContent query={planDaysQuery}>
        {(planDays) => <MacrosSection planDays={planDays} dayCount={dayCount} />}
      </QueryContent>
      <LatestInsights historyStartDate={getPeriodStartDate(today, dayCount)} />
      {isSheetOpen && <LogWeightSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
