import { settingsSchema, type Settings } from '@/constants/settings';

import { readDocument, writeDocument } from './documents';
import type { SqlConnection } from './sqlConnection';

export async function readSettings(connection: SqlConnection): Promise<Settings> {
  return settingsSchema.parse((await readDocument(connection, 'settings')) ?? {});
}

export async function updateSettings(
  connection: SqlConnection,
  changes: Partial<Settings>,
): Promise<void> {
  const settings = settingsSchema.parse({ ...(await readSettings(connection)), ...changes });
  await writeDocument(connection, 'settings', settings);
}
