import { copyMealToDays, type LocalDate, type Meal, type PlanDay } from '@macrocycle/core';
import xor from 'lodash/xor';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWeekChoice } from '@/components/meals/useWeekChoice';
import {
  Banner,
  Button,
  ButtonRow,
  Column,
  ListCard,
  QueryContent,
  SegmentedControl,
  Sheet,
  Text,
  useCooldown,
} from '@/components/ui';
import { useCopyMeal } from '@/queries/mealEdits';
import { usePlanWeek } from '@/queries/plan';
import { useMealUndoToast } from '@/queries/undo';

import { CopyDayRow } from './CopyDayRow';

interface CopyMealSheetProps {
  meal: Meal;
  onClose: () => void;
}

function DestinationForm({
  meal,
  days,
  onClose,
}: CopyMealSheetProps & { days: PlanDay[] }): ReactNode {
  const { t } = useTranslation();
  const { mutate: copyMeal, isPending } = useCopyMeal();
  const { isCoolingDown, startCooldown } = useCooldown();
  const showMealUndoToast = useMealUndoToast();
  const [dates, setDates] = useState<LocalDate[]>([]);
  const destinations = days.flatMap((day) =>
    copyMealToDays(meal, [day]).map((copiedMeal) => ({ day, copiedMeal })),
  );
  const areAllSelected = dates.length === destinations.length;

  function submitCopy(): void {
    startCooldown();
    copyMeal({ source: meal, dates }, (revision) => {
      onClose();
      showMealUndoToast(t('mealDetail.copy.done', { count: revision.current.length }), revision);
    });
  }

  if (destinations.length === 0) return <Banner message={t('mealDetail.copy.noDays')} />;
  return (
    <>
      <ListCard>
        {destinations.map(({ day, copiedMeal }) => (
          <CopyDayRow
            key={day.date}
            copiedMeal={copiedMeal}
            dayType={day.dayType}
            isSelected={dates.includes(day.date)}
            onToggle={() => setDates(xor(dates, [day.date]))}
          />
        ))}
      </ListCard>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t(areAllSelected ? 'mealDetail.copy.clear' : 'mealDetail.copy.selectAll')}
          onPress={() => setDates(areAllSelected ? [] : destinations.map(({ day }) => day.date))}
        />
        <Button
          label={t('mealDetail.copy.confirm', { count: dates.length })}
          disabled={dates.length === 0 || isPending || isCoolingDown}
          onPress={submitCopy}
        />
      </ButtonRow>
    </>
  );
}

export function CopyMealSheet({ meal, onClose }: CopyMealSheetProps): ReactNode {
  const { t } = useTranslation();
  const { startDate, options, selectStartDate } = useWeekChoice(meal.date);
  const weekQuery = usePlanWeek(startDate);

  return (
    <Sheet title={t('mealDetail.copy.title', { number: meal.index + 1 })} onClose={onClose}>
      <Column gap={2}>
        <Text variant="bodyStrong">
          {meal.items.map(({ name }) => name).join(t('common.separator'))}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('mealDetail.copy.description')}
        </Text>
      </Column>
      <SegmentedControl
        label={t('mealDetail.copy.weekLabel')}
        options={options}
        value={startDate}
        onChange={selectStartDate}
      />
      <QueryContent query={weekQuery}>
        {(days) => (
          <DestinationForm
            key={startDate}
            meal={meal}
            days={days.filter(({ date }) => date >= startDate)}
            onClose={onClose}
          />
        )}
      </QueryContent>
    </Sheet>
  );
}
