import { VERSION_1 } from './migrations/version1';
import type { SqlConnection } from './sqlConnection';

/** The script at index n migrates version n to n + 1. A released script never changes. */
const MIGRATIONS = [VERSION_1];

/** The database was written by a later release of the app. */
export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`Database version ${version} is newer than the supported version ${MIGRATIONS.length}`);
  }
}

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.selectRows<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);
  if (version === MIGRATIONS.length) return;

  for (const script of MIGRATIONS.slice(version)) await connection.executeScript(script);
  await connection.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
