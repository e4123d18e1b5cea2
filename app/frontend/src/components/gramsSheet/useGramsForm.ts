import { zodResolver } from '@hookform/resolvers/zod';
import {
  convertEntryToCounterpart,
  foodEntrySchema,
  parseWholeNumber,
  toValidGrams,
  type FoodEntry,
} from '@macrocycle/core';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

const gramsFormSchema = z.object({
  grams: z.string().transform(parseWholeNumber).pipe(foodEntrySchema.shape.grams),
});

export interface GramsForm {
  /** The entry as opened, or as last switched between raw and cooked. */
  baseEntry: FoodEntry;
  /** `baseEntry` with the valid grams that are nearest to `gramsText`. */
  draftEntry: FoodEntry;
  gramsText: string;
  isInvalid: boolean;
  setGramsText: (text: string) => void;
  setGrams: (grams: number) => void;
  switchState: () => void;
  /** Calls `onValid` unless `gramsText` is invalid. */
  submitEntry: (onValid: (entry: FoodEntry) => void) => void;
}

export function useGramsForm(initialEntry: FoodEntry): GramsForm {
  const [baseEntry, setBaseEntry] = useState(initialEntry);
  const [entryBeforeSwitch, setEntryBeforeSwitch] = useState<FoodEntry | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(gramsFormSchema),
    mode: 'onChange',
    defaultValues: { grams: String(toValidGrams(initialEntry.grams)) },
  });
  const { field, fieldState } = useController({ control, name: 'grams' });
  const draftEntry = { ...baseEntry, grams: toValidGrams(parseWholeNumber(field.value) ?? 0) };

  function setGrams(grams: number): void {
    field.onChange(String(grams));
  }

  function switchState(): void {
    // Each conversion rounds, so converting back could turn 330 g into 329 g.
    const isRevert = entryBeforeSwitch !== null && draftEntry.grams === baseEntry.grams;
    const switchedEntry = isRevert ? entryBeforeSwitch : convertEntryToCounterpart(draftEntry);
    setEntryBeforeSwitch(draftEntry);
    setBaseEntry(switchedEntry);
    setGrams(switchedEntry.grams);
  }

  return {
    baseEntry,
    draftEntry,
    gramsText: field.value,
    isInvalid: fieldState.invalid,
    setGramsText: field.onChange,
    setGrams,
    switchState,
    submitEntry: (onValid) => void handleSubmit(({ grams }) => onValid({ ...baseEntry, grams }))(),
  };
}
