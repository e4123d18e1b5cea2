import { profileSchema, type Profile } from '@macrocycle/core';

import { readDocument, writeDocument } from './documents';
import type { SqlConnection } from './sqlConnection';

/** Returns null before onboarding. */
export async function readProfile(connection: SqlConnection): Promise<Profile | null> {
  const content = await readDocument(connection, 'profile');
  return content === undefined ? null : profileSchema.parse(content);
}

/** Rejects an invalid `profile`, which could not be read back. */
export async function writeProfile(connection: SqlConnection, profile: Profile): Promise<void> {
  await writeDocument(connection, 'profile', profileSchema.parse(profile));
}
