import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { createGunzip, gzipSync } from 'node:zlib';

import type { Firestore } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import { z } from 'zod';

import { openCatalogDatabase } from './catalogFormat';
import { writeFileAtomically } from './writeFileAtomically';

const COLLECTION_ID = 'foodCatalog';
const MANIFEST_ID = 'manifest';
/** Firestore limits a document to 1 MiB. */
const CHUNK_BYTE_COUNT = 1_000_000;
/** More concurrent reads leave more memory resident. */
const CONCURRENT_READ_COUNT = 4;

const manifestSchema = z.object({
  /** The SHA-256 hash of the compressed catalog. */
  version: z.string(),
  chunkCount: z.int().positive(),
});
type Manifest = z.infer<typeof manifestSchema>;

const chunkSchema = z.object({ bytes: z.instanceof(Buffer) });

function listChunkIds({ version, chunkCount }: Manifest): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${version}-${index}`);
}

/**
 * Stores the SQLite file `image` as the current catalog. The manifest is written after the last
 * chunk, so an interrupted call leaves the previous catalog current.
 */
export async function publishCatalog(
  firestore: Firestore,
  image: Buffer,
  onChunkWritten?: (writtenCount: number, chunkCount: number) => void,
): Promise<void> {
  // An image that the function cannot open must not replace a working one.
  openCatalogDatabase(image).close();

  const collection = firestore.collection(COLLECTION_ID);
  const compressed = gzipSync(image);
  const manifest: Manifest = {
    version: createHash('sha256').update(compressed).digest('hex'),
    chunkCount: Math.ceil(compressed.length / CHUNK_BYTE_COUNT),
  };

  const chunkIds = listChunkIds(manifest);
  for (const [index, chunkId] of chunkIds.entries()) {
    const bytes = compressed.subarray(index * CHUNK_BYTE_COUNT, (index + 1) * CHUNK_BYTE_COUNT);
    await collection.doc(chunkId).set({ bytes });
    onChunkWritten?.(index + 1, manifest.chunkCount);
  }
  await collection.doc(MANIFEST_ID).set(manifest);

  const currentIds = new Set([MANIFEST_ID, ...chunkIds]);
  const { docs } = await collection.select().get();
  await Promise.all(docs.filter(({ id }) => !currentIds.has(id)).map(({ ref }) => ref.delete()));
}

/**
 * Saves the SQLite file of the current catalog in `directory`, unless that version is already
 * there, and returns its path.
 */
export async function downloadCatalog(firestore: Firestore, directory: string): Promise<string> {
  const collection = firestore.collection(COLLECTION_ID);

  async function readDocument<Data>(documentId: string, schema: z.ZodType<Data>): Promise<Data> {
    const snapshot = await collection.doc(documentId).get();
    if (!snapshot.exists) {
      throw new Error(`${snapshot.ref.path} does not exist. Run "npm run catalog:publish".`);
    }
    return schema.parse(snapshot.data());
  }

  async function* readChunks(chunkIds: string[]): AsyncIterable<Buffer> {
    for (const batchIds of chunk(chunkIds, CONCURRENT_READ_COUNT)) {
      const batch = await Promise.all(batchIds.map((id) => readDocument(id, chunkSchema)));
      yield* batch.map(({ bytes }) => bytes);
    }
  }

  const manifest = await readDocument(MANIFEST_ID, manifestSchema);
  const filePath = path.join(directory, `macrocycle-catalog-${manifest.version}.sqlite`);
  if (!existsSync(filePath)) {
    const compressed = Readable.from(readChunks(listChunkIds(manifest)), { highWaterMark: 1 });
    await writeFileAtomically(filePath, compressed, createGunzip({ chunkSize: CHUNK_BYTE_COUNT }));
  }
  return filePath;
}
