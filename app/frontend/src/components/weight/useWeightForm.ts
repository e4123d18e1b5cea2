import { zodResolver } from '@hookform/resolvers/zod';
import {
  getDisplayWeightRange,
  getMaxWeightDate,
  localDateSchema,
  parseDecimal,
  toValidWeightKg,
  type LocalDate,
  type WeightEntry,
} from '@macrocycle/core';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { WeightInput } from '@/actions/weightEntries';
import { useFormatter } from '@/i18n/useFormatter';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';
import { useActivePlan } from '@/queries/activePlan';

interface WeightFormValues {
  date: LocalDate;
  /** As typed, in the user's units. */
  weight: string;
}

/** Returns a form that starts with `entry`, or else with today and the current weight. */
export function useWeightForm(
  entry?: WeightEntry,
): UseFormReturn<WeightFormValues, unknown, WeightInput> {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { profile, today, weightKg: currentWeightKg } = useActivePlan();
  const { formatWeightValue, weightUnit } = useWeightFormatter(profile.units);
  const initialWeightKg = entry?.weightKg ?? currentWeightKg;
  const initialText = formatWeightValue(initialWeightKg);

  function parseWeightKg(text: string): number | null {
    // The initial text is rounded, so parsing it would change the stored weight.
    if (text === initialText) return initialWeightKg;
    const weight = parseDecimal(text);
    return weight === null ? null : toValidWeightKg(weight, profile.units);
  }

  function formatBound(bound: number): string {
    return formatNumber(bound, Number.isInteger(bound) ? 0 : 1);
  }

  const { min, max } = getDisplayWeightRange(profile.units);
  const rangeError = t('weight.sheet.weightOutOfRange', {
    min: formatBound(min),
    max: formatBound(max),
    unit: weightUnit,
  });
  const schema = z
    .object({
      date: localDateSchema.refine(
        (date) => date <= getMaxWeightDate(new Date(), entry?.date),
        t('weight.sheet.futureDate'),
      ),
      weight: z.string().transform(parseWeightKg).pipe(z.number(rangeError)),
    })
    .transform(({ date, weight }): WeightInput => ({
      date,
      weightKg: weight,
      storedDate: entry?.date,
    }));

  return useForm({
    resolver: zodResolver(schema),
    defaultValues: { date: entry?.date ?? today, weight: initialText },
  });
}
