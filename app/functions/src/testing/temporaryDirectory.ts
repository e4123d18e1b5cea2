import { mkdtempSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Returns a new temporary directory that holds `files`, given as content by file name. */
export function createTemporaryDirectory(files: Record<string, string | Buffer> = {}): string {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'macrocycle-'));
  for (const [fileName, content] of Object.entries(files)) {
    writeFileSync(path.join(directory, fileName), content);
  }
  return directory;
}
