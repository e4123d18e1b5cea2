import {
  getMealInstant,
  getWeekStartDate,
  isMealEaten,
  toLocalDate,
  toLocalTime,
  type Meal,
} from '@macrocycle/core';
import compact from 'lodash/compact';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton, StackHeader } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { useActivePlan } from '@/queries/activePlan';
import type { MenuAction } from '@/services/nativeControls';
import { useServices } from '@/services/services';

import { CopyMealSheet } from './CopyMealSheet';
import type { MealActions } from './useMealActions';

interface MealHeaderProps {
  meal: Meal;
  mealActions: MealActions;
}

/** The name and time of `meal`, with its menu and the dialogs that the menu opens. */
export function MealHeader({ meal, mealActions }: MealHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { today } = useActivePlan();
  const { DateTimePicker } = useServices().nativeControls;
  const [openDialog, setOpenDialog] = useState<'time' | 'copy' | null>(null);
  const isEaten = isMealEaten(meal);
  // A meal after midnight falls on the calendar date after `meal.date`.
  const calendarDate = toLocalDate(getMealInstant(meal));
  const isThisWeek = getWeekStartDate(calendarDate) === getWeekStartDate(today);
  const dateText = formatDate(calendarDate, isThisWeek ? 'weekday' : 'shortWeekdayMonthDay');

  const menuActions = compact<MenuAction>([
    !isEaten &&
      meal.date >= today && {
        title: t('mealDetail.suggest.action'),
        symbolName: 'shuffle',
        onPress: mealActions.suggestFoods,
      },
    meal.items.length > 0 && {
      title: t('mealDetail.copy.action'),
      symbolName: 'doc.on.doc',
      onPress: () => setOpenDialog('copy'),
    },
    meal.date === today && {
      title: t('mealDetail.move.action'),
      symbolName: 'clock',
      onPress: () => setOpenDialog('time'),
    },
    !isEaten && {
      title: t(meal.skipped ? 'mealDetail.skip.revert' : 'mealDetail.skip.action'),
      symbolName: 'forward.end',
      onPress: meal.skipped ? mealActions.unskipMeal : mealActions.skipMeal,
    },
    !isEaten && {
      title: t('mealDetail.reset.action'),
      symbolName: 'arrow.counterclockwise',
      onPress: mealActions.resetFoods,
    },
  ]);

  function confirmTime(instant: Date): void {
    setOpenDialog(null);
    const time = toLocalTime(instant);
    if (time !== meal.time) mealActions.changeTime(time);
  }

  return (
    <>
      <StackHeader
        title={t('nutrition.mealName', { number: meal.index + 1 })}
        subtitle={[dateText, formatTime(meal.time)].join(t('common.separator'))}
        actions={<MenuButton label={t('mealDetail.menuLabel')} actions={menuActions} />}
      />
      {openDialog === 'time' && (
        <DateTimePicker
          mode="time"
          title={t('mealDetail.move.action')}
          initialValue={getMealInstant(meal)}
          onConfirm={confirmTime}
          onCancel={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'copy' && <CopyMealSheet meal={meal} onClose={() => setOpenDialog(null)} />}
    </>
  );
}
