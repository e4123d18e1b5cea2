import type { UseQueryResult } from '@tanstack/react-query';

import {
  getCheckInReview,
  hasDueCheckIn,
  resetAcceptedChanges,
  saveCheckInAnswer,
  saveCheckInHistory,
  type CheckInAnswer,
  type CheckInHistory,
  type CheckInReview,
} from '@/actions/checkIns';

import { useActionMutation, useDatabaseQuery, type ActionMutation } from './database';

export function useHasDueCheckIn(): boolean {
  return useDatabaseQuery({ key: ['hasDueCheckIn'], read: hasDueCheckIn }).data ?? false;
}

export function useCheckInReview(): UseQueryResult<CheckInReview> {
  // A cached proposal could be outdated, and the user could accept it before the refetch ends.
  return useDatabaseQuery({ key: ['checkInReview'], read: getCheckInReview, gcTime: 0 });
}

export function useSaveCheckInAnswer(): ActionMutation<CheckInAnswer, CheckInHistory | null> {
  return useActionMutation(saveCheckInAnswer);
}

export function useResetAcceptedChanges(): ActionMutation<void, CheckInHistory> {
  return useActionMutation(resetAcceptedChanges);
}

export function useSaveCheckInHistory(): ActionMutation<CheckInHistory> {
  return useActionMutation(saveCheckInHistory);
}
