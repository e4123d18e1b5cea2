import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { PRODUCT_IDS } from '@macrocycle/core';
import express from 'express';

import { connectTestFirestore } from '../testing/connectTestFirestore';
import { assistant } from '.';

jest.mock('firebase-functions/logger');

const mockFirestore = connectTestFirestore();
jest.mock('firebase-admin/firestore', () => ({
  ...jest.requireActual('firebase-admin/firestore'),
  getFirestore: () => mockFirestore,
}));

beforeEach(() => {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    MODEL_API_KEY: 'test-key',
    APPLE_PRIVATE_KEY: 'test-key',
  });
});
afterAll(() => mockFirestore.terminate());

async function postDevelopmentReceipt() {
  const server = express().use(express.json(), assistant).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const receipt = { store: 'apple', token: `fake-receipt:${PRODUCT_IDS.monthly}:1` };
  return fetch(`http://127.0.0.1:${(server.address() as AddressInfo).port}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: { message: 'Hello', context: '', receipt } }),
  }).finally(() => server.close().closeAllConnections());
}

test('the deployed function rejects a development receipt', async () => {
  expect((await postDevelopmentReceipt()).status).toBe(403);
});

test('the deployed function forbids caching', async () => {
  expect((await postDevelopmentReceipt()).headers.get('Cache-Control')).toBe('no-store');
});
