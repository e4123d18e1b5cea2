import { readdirSync, readFileSync } from 'node:fs';

import Database from 'better-sqlite3';
import type { Firestore } from 'firebase-admin/firestore';

import { connectTestFirestore } from '../testing/connectTestFirestore';
import { createTemporaryDirectory } from '../testing/temporaryDirectory';
import { CATALOG_FORMAT_VERSION } from './catalogFormat';
import { downloadCatalog, publishCatalog } from './catalogStore';

let firestore: Firestore;
let directory: string;

beforeEach(() => {
  firestore = connectTestFirestore();
  directory = createTemporaryDirectory();
});

afterEach(() => firestore.terminate());

/** Random bytes do not compress, so `byteCount` determines the number of chunks. */
function createImage(byteCount: number, formatVersion = CATALOG_FORMAT_VERSION) {
  return new Database(':memory:')
    .exec(`PRAGMA user_version = ${formatVersion}`)
    .exec(`CREATE TABLE payload AS SELECT randomblob(${byteCount})`)
    .serialize();
}

async function isCurrentCatalog(image: Buffer) {
  return image.equals(readFileSync(await downloadCatalog(firestore, directory)));
}

test('round-trips an image that is larger than one document', async () => {
  const image = createImage(1_500_000);

  await publishCatalog(firestore, image);

  expect(await isCurrentCatalog(image)).toBe(true);
});

test('keeps the catalog when the same image is published again', async () => {
  const image = createImage(100);

  await publishCatalog(firestore, image);
  await publishCatalog(firestore, image);

  expect(await isCurrentCatalog(image)).toBe(true);
});

test('keeps the previous catalog when a publish is interrupted', async () => {
  const previousImage = createImage(100);
  await publishCatalog(firestore, previousImage);

  const publication = publishCatalog(firestore, createImage(1_500_000), () => {
    throw new Error('interrupted');
  });

  await expect(publication).rejects.toThrow('interrupted');
  expect(await isCurrentCatalog(previousImage)).toBe(true);
});

test('deletes the chunks of the previous catalog', async () => {
  await publishCatalog(firestore, createImage(1_500_000));

  await publishCatalog(firestore, createImage(100));

  const { docs } = await firestore.collection('foodCatalog').get();
  expect(docs.map(({ id }) => id)).toEqual([expect.stringMatching(/-0$/), 'manifest']);
});

test('refuses to publish an image of another format version', async () => {
  await expect(publishCatalog(firestore, createImage(100, 99))).rejects.toThrow('version 99');
});

test('downloads a new version beside an earlier download', async () => {
  await publishCatalog(firestore, createImage(100));
  await downloadCatalog(firestore, directory);
  const newImage = createImage(100);

  await publishCatalog(firestore, newImage);

  expect(await isCurrentCatalog(newImage)).toBe(true);
});

test('leaves no file behind if a chunk is missing', async () => {
  await publishCatalog(firestore, createImage(100));
  const manifest = await firestore.doc('foodCatalog/manifest').get();
  await firestore.doc(`foodCatalog/${manifest.get('version')}-0`).delete();

  await expect(downloadCatalog(firestore, directory)).rejects.toThrow('-0 does not exist');
  expect(readdirSync(directory)).toEqual([]);
});

test('names the missing manifest if no catalog is published', async () => {
  await expect(downloadCatalog(firestore, directory)).rejects.toThrow(
    'foodCatalog/manifest does not exist',
  );
});
