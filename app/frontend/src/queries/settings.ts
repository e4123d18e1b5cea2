import type { UseQueryResult } from '@tanstack/react-query';

import { DEFAULT_SETTINGS, type Settings } from '@/constants/settings';
import { readSettings, updateSettings } from '@/db/settings';

import { useActionMutation, useDatabaseQuery, type ActionMutation } from './database';

export function useSettingsQuery(): UseQueryResult<Settings> {
  return useDatabaseQuery({
    key: ['settings'],
    read: ({ connection }) => readSettings(connection),
  });
}

/** The root layout waits for the settings, so the defaults apply only if the database is unreadable. */
export function useSettings(): Settings {
  return useSettingsQuery().data ?? DEFAULT_SETTINGS;
}

export function useUpdateSettings(): ActionMutation<Partial<Settings>> {
  return useActionMutation(({ connection }, changes) => updateSettings(connection, changes));
}
