import { createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Duplex, Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

/** Pipes `source` through `transforms` into `filePath`, which changes only if all of it arrives. */
export async function writeFileAtomically(
  filePath: string,
  source: Readable,
  ...transforms: Duplex[]
): Promise<void> {
  const partialPath = `${filePath}.${process.pid}.partial`;
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await pipeline([source, ...transforms, createWriteStream(partialPath)]);
    await rename(partialPath, filePath);
  } finally {
    await rm(partialPath, { force: true });
  }
}
