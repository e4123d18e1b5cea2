import type { Profile } from '@macrocycle/core';

import { editProfile, saveProfile } from '@/actions/profile';

import { useActionMutation, type ActionMutation } from './database';

export function useSaveProfile(): ActionMutation<Profile> {
  return useActionMutation(saveProfile);
}

export function useEditProfile(): ActionMutation<(profile: Profile) => Profile> {
  return useActionMutation(editProfile);
}
