import type { LocalDate } from '@macrocycle/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';

interface LogFoodButtonProps {
  date: LocalDate;
  disabled?: boolean;
}

export function LogFoodButton({ date, disabled }: LogFoodButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="add"
      label={t('offPlan.logFood')}
      disabled={disabled}
      onPress={() => router.navigate(`/food-search?date=${date}`)}
    />
  );
}
