import type { Firestore } from 'firebase-admin/firestore';

import { connectTestFirestore } from '../testing/connectTestFirestore';
import { reserveRequest } from './usage';

const NOW = new Date('2027-03-08T23:59Z');

let firestore: Firestore;

beforeEach(() => {
  firestore = connectTestFirestore();
});
afterEach(() => firestore.terminate());

function setRequestCount(requestCount: number) {
  return firestore.doc('usage/hash_2027-03-08').set({ requestCount });
}

test('allows the 100th request of a day and refuses the 101st', async () => {
  await setRequestCount(99);

  expect(await reserveRequest(firestore, 'hash', NOW)).toBe(true);
  expect(await reserveRequest(firestore, 'hash', NOW)).toBe(false);
});

test('grants the last request to only one of two concurrent callers', async () => {
  await setRequestCount(99);

  const results = await Promise.all([
    reserveRequest(firestore, 'hash', NOW),
    reserveRequest(firestore, 'hash', NOW),
  ]);

  expect(results.sort()).toEqual([false, true]);
});

test('resets the count at midnight UTC', async () => {
  await setRequestCount(100);

  expect(await reserveRequest(firestore, 'hash', new Date('2027-03-09T00:00Z'))).toBe(true);
});

test('counts each subscription separately', async () => {
  await setRequestCount(100);

  expect(await reserveRequest(firestore, 'other-hash', NOW)).toBe(true);
});
