import type { UnitSystem } from '@macrocycle/core';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { setUnits } from '@/actions/units';
import { DEFAULT_SETTINGS, type Settings } from '@/constants/settings';
import { readSettings, updateSettings } from '@/db/settings';

import { DATABASE_KEY, useActionMutation, useDatabaseQuery, type ActionMutation } from './database';

const SETTINGS_KEY = 'settings';

export function useSettingsQuery(): UseQueryResult<Settings> {
  return useDatabaseQuery({
    key: [SETTINGS_KEY],
    read: ({ connection }) => readSettings(connection),
  });
}

/** The root layout waits for the settings, so the defaults apply only if the database is unreadable. */
export function useSettings(): Settings {
  return useSettingsQuery().data ?? DEFAULT_SETTINGS;
}

/** Updates the screen before the database, so that a switch does not revert during the write. */
export function useUpdateSettings(): ActionMutation<Partial<Settings>> {
  const queryClient = useQueryClient();
  return useActionMutation(
    ({ connection }, changes) => updateSettings(connection, changes),
    (changes) =>
      queryClient.setQueryData<Settings>(
        [DATABASE_KEY, SETTINGS_KEY],
        (settings) => settings && { ...settings, ...changes },
      ),
  );
}

export function useSetUnits(): ActionMutation<UnitSystem> {
  return useActionMutation(setUnits);
}
