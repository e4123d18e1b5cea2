import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseBackup, type Backup } from '@/actions/backupFile';

function readFixture(fileName: string): string {
  return readFileSync(path.join(__dirname, 'fixtures', fileName), 'utf8');
}

// Both fixtures hold the same data as version 1 wrote it. Never regenerate them.
export const VERSION_1_BACKUP_TEXT = readFixture('version1.backup');
export const VERSION_1_DATABASE_SQL = readFixture('version1.sql');

export function parseValidBackup(text: string): Backup {
  const result = parseBackup(text);
  if ('errorCode' in result) throw new Error(`parseBackup returned errorCode ${result.errorCode}`);
  return result.backup;
}
