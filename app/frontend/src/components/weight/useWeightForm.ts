import { zodResolver } from '@hookform/resolvers/zod';
import {
  formatCompactNumber,
  formatWeightInput,
  getDisplayWeightRange,
  getMaxWeightDate,
  localDateSchema,
  type LocalDate,
  type MeasurementInput,
  type WeightEntry,
} from '@macrocycle/core';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { WeightInput } from '@/actions/weightEntries';
import { useFormatter } from '@/i18n/useFormatter';
import { useActivePlan } from '@/queries/activePlan';

interface WeightFormValues {
  date: LocalDate;
  weight: MeasurementInput;
}

export type WeightForm = UseFormReturn<WeightFormValues, unknown, WeightInput>;

/** Returns a form that starts with `entry`, or else with `initialDate` and the current weight. */
export function useWeightForm(entry: WeightEntry | undefined, initialDate: LocalDate): WeightForm {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { profile, weightKg } = useActivePlan();

  const { min, max } = getDisplayWeightRange(profile.units);
  const rangeError = t('profile.errors.weightOutOfRange', {
    minWeight: formatCompactNumber(min, formatNumber),
    maxWeight: formatCompactNumber(max, formatNumber),
    weightUnit: t(`units.weight.${profile.units}`),
  });
  const schema = z
    .object({
      date: localDateSchema.refine(
        (date) => date <= getMaxWeightDate(new Date(), entry?.date),
        t('weight.sheet.futureDate'),
      ),
      weight: z
        .custom<MeasurementInput>()
        .transform(({ value }) => value)
        .pipe(z.number(rangeError)),
    })
    .transform(({ date, weight }): WeightInput => ({
      date,
      weightKg: weight,
      storedDate: entry?.date,
    }));

  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      date: entry?.date ?? initialDate,
      weight: formatWeightInput(entry?.weightKg ?? weightKg, profile.units, formatNumber),
    },
  });
}
