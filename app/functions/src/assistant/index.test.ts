import { PRODUCT_IDS } from '@macrocycle/core';
import type { CallableRequest } from 'firebase-functions/https';

import { connectTestFirestore } from '../testing/connectTestFirestore';
import { assistant } from '.';

const mockFirestore = connectTestFirestore();
jest.mock('firebase-admin/firestore', () => ({
  ...jest.requireActual('firebase-admin/firestore'),
  getFirestore: () => mockFirestore,
}));

afterAll(() => mockFirestore.terminate());

test('the deployed function rejects a development receipt', async () => {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    MODEL_API_KEY: 'test-key',
    APPLE_PRIVATE_KEY: 'test-key',
  });
  const receipt = { store: 'apple', token: `fake-receipt:${PRODUCT_IDS.monthly}:1` };
  const request = { data: { message: 'Hello', context: '', receipt } } as CallableRequest;

  await expect(assistant.run(request)).rejects.toMatchObject({ code: 'permission-denied' });
});
