import { NewerDatabaseError } from '@/db/migrateDatabase';
import { readProfile } from '@/db/profile';

import { useDatabaseQuery } from './database';

export function isNewerDatabaseError(error: Error): boolean {
  return error instanceof NewerDatabaseError;
}

/** Returns whether the database opens and holds a valid profile. */
export function useCanExportBackup(): boolean {
  const { data: profile, isSuccess } = useDatabaseQuery({
    key: ['profile'],
    read: ({ connection }) => readProfile(connection),
  });
  return isSuccess && profile !== null;
}
