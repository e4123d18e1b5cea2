import type { Food, Profile, ProfileAnswers } from '@macrocycle/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { editProfile, listExcludedFoods, saveProfile, saveProfileAnswers } from '@/actions/profile';

import { useActionMutation, useDatabaseQuery, type ActionMutation } from './database';

export function useSaveProfile(): ActionMutation<Profile> {
  return useActionMutation(saveProfile);
}

export function useEditProfile(): ActionMutation<(profile: Profile) => Profile> {
  return useActionMutation(editProfile);
}

export function useSaveProfileAnswers(): ActionMutation<ProfileAnswers> {
  return useActionMutation(saveProfileAnswers);
}

export function useExcludedFoods(): UseQueryResult<Food[]> {
  return useDatabaseQuery({ key: ['excludedFoods'], read: listExcludedFoods });
}
