import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

const COLLECTION_IDS = ['foodCatalog', 'subscriptions', 'usage'];
/** Also the id of each existing document, so that a rule for a document's owner would match. */
const USER_ID = 'user-1';
const PERMISSION_DENIED = { code: 'permission-denied' };

let environment: RulesTestEnvironment;

beforeAll(async () => {
  // The SDK logs a warning for each denied write.
  setLogLevel('error');
  environment = await initializeTestEnvironment({
    projectId: 'demo-macrocycle-rules',
    firestore: { rules: readFileSync(path.join(__dirname, '../../../firestore.rules'), 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    for (const collectionId of COLLECTION_IDS) {
      await firestore.collection(collectionId).doc(USER_ID).set({ value: 1 });
    }
  });
});

afterAll(() => environment.cleanup());

describe.each([
  ['signed-out', () => environment.unauthenticatedContext()],
  ['signed-in', () => environment.authenticatedContext(USER_ID)],
])('a %s client', (_state, createContext) => {
  describe.each(COLLECTION_IDS)('in %s', (collectionId) => {
    const getCollection = () => createContext().firestore().collection(collectionId);

    test.each([
      ['get', () => getCollection().doc(USER_ID).get()],
      ['list', () => getCollection().get()],
      ['create', () => getCollection().add({ value: 2 })],
      ['update', () => getCollection().doc(USER_ID).update({ value: 2 })],
      ['delete', () => getCollection().doc(USER_ID).delete()],
    ])('cannot %s', async (_operation, runOperation) => {
      await expect(runOperation()).rejects.toMatchObject(PERMISSION_DENIED);
    });
  });
});
