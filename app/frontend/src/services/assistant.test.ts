/**
 * In the React Native environment, `firebase` resolves to ES modules, which Jest cannot load.
 *
 * @jest-environment node
 */
import { DAILY_LIMIT_ERROR_DETAILS, type AssistantRequest } from '@macrocycle/core';

import { createAssistant } from './assistant';

const FUNCTIONS_URL = 'http://127.0.0.1:5001/demo-macrocycle/us-central1';
const REQUEST: AssistantRequest = {
  message: 'What is left today?',
  context: 'Remaining: 900 kcal',
  receipt: { store: 'apple', token: 'token' },
};

const fetchMock = jest.spyOn(globalThis, 'fetch');

beforeEach(() => {
  jest.useFakeTimers();
  fetchMock.mockClear().mockReturnValue(new Promise(() => {}));
});
afterEach(() => jest.useRealTimers());

function setResponse(status: number, body: object) {
  fetchMock.mockResolvedValue(new Response(JSON.stringify(body), { status }));
}

function sendMessage() {
  return createAssistant(FUNCTIONS_URL).sendMessage(REQUEST);
}

test('posts the request under functionsUrl and returns the text', async () => {
  setResponse(200, { result: { text: '900 kcal.' } });

  expect(await sendMessage()).toBe('900 kcal.');
  expect(fetchMock.mock.calls).toMatchObject([
    [`${FUNCTIONS_URL}/assistant`, { method: 'POST', body: JSON.stringify({ data: REQUEST }) }],
  ]);
});

test.each([
  [403, { status: 'PERMISSION_DENIED' }, 'notEntitled'],
  [429, { status: 'RESOURCE_EXHAUSTED', details: DAILY_LIMIT_ERROR_DETAILS }, 'limitReached'],
  [429, undefined, 'unavailable'],
  [503, { status: 'UNAVAILABLE' }, 'unavailable'],
])('maps HTTP %d with error %j to %s', async (status, error, code) => {
  setResponse(status, { error });

  await expect(sendMessage()).rejects.toMatchObject({ name: 'AssistantError', code });
});

test('reports a response without text as unavailable', async () => {
  setResponse(200, { result: {} });

  await expect(sendMessage()).rejects.toMatchObject({ code: 'unavailable' });
});

test('reports a network failure as unavailable without a retry', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  await expect(sendMessage()).rejects.toMatchObject({ code: 'unavailable' });
  expect(fetchMock).toHaveBeenCalledTimes(1);
});

test('times out after 20 seconds', async () => {
  const onRejected = jest.fn();
  sendMessage().catch(onRejected);

  await jest.advanceTimersByTimeAsync(19_999);
  expect(onRejected).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: 'unavailable' }));
});
