import { DAILY_LIMIT_ERROR_DETAILS, MAX_CONTEXT_LENGTH } from '@macrocycle/core';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { Subscription } from '../subscriptions/receiptVerifier';
import { connectTestFirestore } from '../testing/connectTestFirestore';
import { startStubServer, type StubServer } from '../testing/stubServer';
import { createAssistantHandler } from './assistantHandler';
import { createChatCompletionsModel } from './chatCompletionsModel';

jest.mock('firebase-functions/logger');

// Every value that must be neither stored nor logged contains "private".
const REQUEST = {
  message: 'private message',
  context: 'private context',
  receipt: { store: 'google', token: 'private-token' },
};
const SUBSCRIPTION = { id: 'private-token', expiresAt: new Date('2049-01-01') };
const COMPLETION = { choices: [{ message: { content: 'private answer' } }] };

const FORBIDDEN = { code: 'permission-denied', httpErrorCode: { status: 403 } };
const UNAVAILABLE = { code: 'unavailable' };

const verifyReceipt = jest.fn<Promise<Subscription | null>, []>();
let firestore: Firestore;
let modelServer: StubServer;

beforeEach(async () => {
  jest.resetAllMocks();
  verifyReceipt.mockResolvedValue(SUBSCRIPTION);
  firestore = connectTestFirestore();
  modelServer = await startStubServer();
});
afterEach(async () => {
  modelServer.close();
  await firestore.terminate();
});

function sendRequest(overrides: object = {}, timeoutMs?: number) {
  const handleRequest = createAssistantHandler({
    firestore,
    receiptVerifier: { verifyReceipt },
    languageModel: createChatCompletionsModel({
      baseUrl: modelServer.url,
      modelName: 'test-model',
      apiKey: 'private-key',
    }),
    timeoutMs,
  });
  return handleRequest({ data: { ...REQUEST, ...overrides } });
}

describe('with a working model', () => {
  beforeEach(() => modelServer.setResponse(200, COMPLETION));

  test("returns the model's answer to a subscriber", async () => {
    expect(await sendRequest()).toEqual({ text: 'private answer' });
  });

  test('accepts a message and a context of the maximum length', async () => {
    const overrides = { message: 'a'.repeat(1000), context: 'a'.repeat(MAX_CONTEXT_LENGTH) };

    expect(await sendRequest(overrides)).toEqual({ text: 'private answer' });
  });

  test.each([
    ['message', 'over 1,000 characters', 'a'.repeat(1001)],
    ['message', 'blank', ' \n'],
    ['context', 'over MAX_CONTEXT_LENGTH', 'a'.repeat(MAX_CONTEXT_LENGTH + 1)],
    ['context', 'an object', {}],
  ])('rejects a %s that is %s and names the field', async (field, _, value) => {
    await expect(sendRequest({ [field]: value })).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringContaining(field),
    });
  });

  test.each([undefined, null, { store: 'other', token: 'token' }])(
    'responds with 403 when receipt is %j',
    async (receipt) => {
      await expect(sendRequest({ receipt })).rejects.toMatchObject(FORBIDDEN);
    },
  );

  test('responds with 403 to a rejected receipt without calling the model', async () => {
    verifyReceipt.mockResolvedValue(null);

    await expect(sendRequest()).rejects.toMatchObject(FORBIDDEN);
    expect(modelServer.requests).toHaveLength(0);
  });

  test('reports a store outage as unavailable', async () => {
    verifyReceipt.mockRejectedValue(new Error('HTTP 503'));

    await expect(sendRequest()).rejects.toMatchObject(UNAVAILABLE);
  });

  test('reports a store timeout as unavailable', async () => {
    verifyReceipt.mockReturnValue(new Promise(() => {}));

    await expect(sendRequest({}, 500)).rejects.toMatchObject(UNAVAILABLE);
  });

  test('stops calling the model at the daily limit', async () => {
    await sendRequest();
    const [usageReference] = await firestore.collection('usage').listDocuments();
    await usageReference?.update({ requestCount: 100 });

    await expect(sendRequest()).rejects.toMatchObject({
      code: 'resource-exhausted',
      details: DAILY_LIMIT_ERROR_DETAILS,
    });
    expect(modelServer.requests).toHaveLength(1);
  });

  test.each(['subscriptions', 'usage'])('stores no private value in %s', async (collectionId) => {
    await sendRequest();

    const { docs } = await firestore.collection(collectionId).get();

    expect(docs.map((document) => JSON.stringify([document.id, document.data()]))).toEqual([
      expect.not.stringContaining('private'),
    ]);
  });
});

describe.each([
  ['HTTP 403', 403, { error: 'private-key is invalid' }, 'HTTP 403'],
  ['HTTP 429', 429, { error: 'private-key is rate limited' }, 'HTTP 429'],
  ['HTTP 500', 500, 'private message', 'HTTP 500'],
  ['an empty body', 200, '', 'no text'],
  ['malformed JSON', 200, 'private message', 'no text'],
  ['no choices', 200, { choices: [] }, 'no text'],
  ['blank content', 200, { choices: [{ message: { content: ' ' } }] }, 'no text'],
])('with a model that returns %s', (_, status, body, expectedReason) => {
  beforeEach(() => modelServer.setResponse(status, body));

  test('reports unavailable without a retry', async () => {
    await expect(sendRequest()).rejects.toMatchObject(UNAVAILABLE);
    expect(modelServer.requests).toHaveLength(1);
  });

  test('logs the reason and no private value', async () => {
    await expect(sendRequest()).rejects.toThrow();

    const logText = JSON.stringify(jest.mocked(logger.error).mock.calls);
    expect(logText).toContain(expectedReason);
    expect(logText).not.toContain('private');
  });
});

test('reports a model that exceeds timeoutMs as unavailable', async () => {
  await expect(sendRequest({}, 500)).rejects.toMatchObject(UNAVAILABLE);
});
