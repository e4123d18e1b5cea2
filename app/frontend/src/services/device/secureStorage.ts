import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { z } from 'zod';

import type { SecureStorage } from '../secureStorage';

/** Some iOS releases reject a value above 2,048 bytes; a code point is at most 4 bytes of UTF-8. */
const CODE_POINTS_PER_CHUNK = 512;

/** Stored under the item's own key. Writes alternate between slots 0 and 1. */
const manifestSchema = z.object({ slot: z.int(), chunkCount: z.int() });

type Manifest = z.infer<typeof manifestSchema>;

function getChunkKey(key: string, slot: number, index: number): string {
  return `${key}.chunk-${slot}-${index}`;
}

function listChunkKeys(key: string, { slot, chunkCount }: Manifest): string[] {
  return times(chunkCount, (index) => getChunkKey(key, slot, index));
}

async function readManifest(key: string): Promise<Manifest | null> {
  const json = await getItemAsync(key);
  return json === null ? null : manifestSchema.parse(JSON.parse(json));
}

async function deleteChunks(key: string, manifest: Manifest): Promise<void> {
  await Promise.all(listChunkKeys(key, manifest).map((chunkKey) => deleteItemAsync(chunkKey)));
}

async function readValue(key: string): Promise<string | null> {
  const manifest = await readManifest(key);
  if (!manifest) return null;

  const chunkKeys = listChunkKeys(key, manifest);
  const chunks = await Promise.all(chunkKeys.map((chunkKey) => getItemAsync(chunkKey)));
  return chunks.includes(null) ? null : chunks.join('');
}

async function writeValue(key: string, value: string): Promise<void> {
  const previousManifest = await readManifest(key);
  const slot = previousManifest?.slot === 0 ? 1 : 0;
  const chunks = chunk(Array.from(value), CODE_POINTS_PER_CHUNK);

  for (const [index, codePoints] of chunks.entries()) {
    await setItemAsync(getChunkKey(key, slot, index), codePoints.join(''));
  }
  // This write commits the value: until it completes, readers see the previous slot.
  await setItemAsync(key, JSON.stringify({ slot, chunkCount: chunks.length } satisfies Manifest));
  if (previousManifest) await deleteChunks(key, previousManifest);
}

async function deleteValue(key: string): Promise<void> {
  const manifest = await readManifest(key);
  await deleteItemAsync(key);
  if (manifest) await deleteChunks(key, manifest);
}

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs operations one at a time, since each spans several native calls. */
function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation, operation);
  lastOperation = result;
  return result;
}

/** Stores each value in chunks, because an App Store receipt is about 5 KB. */
export const deviceSecureStorage: SecureStorage = {
  getItem: (key) => enqueueOperation(() => readValue(key)),
  setItem: (key, value) => enqueueOperation(() => writeValue(key, value)),
  deleteItem: (key) => enqueueOperation(() => deleteValue(key)),
};
