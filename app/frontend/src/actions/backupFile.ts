import { toLocalDate } from '@macrocycle/core';
import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import { z } from 'zod';

import { userDataSchema, type UserData } from '@/db/userData';
import { isUserDataConsistent } from '@/db/userDataIntegrity';
import type { PickedFile, TextFile } from '@/services/files';

const BACKUP_FORMAT = 'macrocycle-backup';
const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 64;
export const BYTES_PER_MEGABYTE = 1_000_000;

/** The fields that every version has. */
const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

const backupSchema = headerSchema.extend({
  exportedAt: z.iso.datetime({ offset: true }),
  data: userDataSchema,
});
export type Backup = z.infer<typeof backupSchema>;

export type BackupErrorCode =
  'tooLarge' | 'unreadable' | 'empty' | 'foreign' | 'incomplete' | 'newerVersion' | 'damaged';

export type BackupReadResult = { backup: Backup } | { errorCode: BackupErrorCode };

export function createBackupFile(data: UserData, now: Date): TextFile {
  const backup: Backup = {
    // First, so that a truncated file is still recognized.
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    data,
  };
  return {
    name: `${BACKUP_FORMAT}-${toLocalDate(now)}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(backup),
  };
}

export function parseBackup(text: string): BackupReadResult {
  // trim also removes a byte order mark.
  const json = text.trim();
  if (json === '') return { errorCode: 'empty' };

  const content = attempt((): unknown => JSON.parse(json));
  const header = headerSchema.safeParse(content).data;
  if (!header && !json.includes(`"${BACKUP_FORMAT}"`)) return { errorCode: 'foreign' };
  if (isError(content)) return { errorCode: 'incomplete' };
  if (header && header.version > BACKUP_VERSION) return { errorCode: 'newerVersion' };

  const backup = backupSchema.safeParse(content).data;
  return backup && isUserDataConsistent(backup.data) ? { backup } : { errorCode: 'damaged' };
}

/** Validates all of `file`. A file above `MAX_BACKUP_MEGABYTES` is not read. */
export async function readBackupFile(file: PickedFile): Promise<BackupReadResult> {
  if (file.sizeBytes > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) return { errorCode: 'tooLarge' };
  const text = await file.readText().catch(() => null);
  return text === null ? { errorCode: 'unreadable' } : parseBackup(text);
}
