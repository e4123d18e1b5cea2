import { Firestore } from 'firebase-admin/firestore';

import { publishCatalog } from '../../../app/functions/src/foods/catalogStore';

/** Publishes `image` to the emulator and project that `firebase emulators:exec` has started. */
export async function publishToEmulator(image: Buffer): Promise<void> {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST is not set. Use "npm run dev" or "npm test".');
  }
  await publishCatalog(new Firestore({ projectId: process.env.GCLOUD_PROJECT }), image);
}
