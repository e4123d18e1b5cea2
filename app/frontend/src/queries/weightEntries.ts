import type { LocalDate, WeightEntry } from '@macrocycle/core';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import {
  deleteWeightEntry,
  saveWeightEntry,
  undoWeightChange,
  type WeightChange,
  type WeightInput,
} from '@/actions/weightEntries';
import { readLatestWeightEntries, readWeightEntry } from '@/db/weightEntries';

import { useActionMutation, useDatabaseQuery, type ActionMutation } from './database';

/** Returns the latest entries, the latest first. The default `entryCount` covers every chart. */
export function useLatestWeightEntries(entryCount?: number): UseQueryResult<WeightEntry[]> {
  return useDatabaseQuery({
    key: ['latestWeightEntries', entryCount],
    read: ({ connection }) => readLatestWeightEntries(connection, entryCount),
    placeholderData: keepPreviousData,
  });
}

/** Returns null if `date` has no entry. */
export function useWeightEntry(date: LocalDate): UseQueryResult<WeightEntry | null> {
  return useDatabaseQuery({
    key: ['weightEntry', date],
    read: ({ connection }) => readWeightEntry(connection, date),
  });
}

export function useSaveWeightEntry(): ActionMutation<WeightInput, WeightChange> {
  return useActionMutation(saveWeightEntry);
}

export function useDeleteWeightEntry(): ActionMutation<LocalDate, WeightChange> {
  return useActionMutation(deleteWeightEntry);
}

export function useUndoWeightChange(): ActionMutation<WeightChange> {
  return useActionMutation(undoWeightChange);
}
