import { randomUUID } from 'node:crypto';

import { Firestore } from 'firebase-admin/firestore';

/** Returns a client of an empty database in the Firestore emulator. */
export function connectTestFirestore(): Firestore {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST is not set. Run this test with `npm test`.');
  }
  return new Firestore({ projectId: `demo-${randomUUID()}` });
}
