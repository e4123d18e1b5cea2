import * as SecureStore from 'expo-secure-store';

import { deviceSecureStorage } from './secureStorage';

jest.mock('expo-secure-store');

const KEY = 'entitlement';
const MAX_VALUE_BYTES = 2048;
const LARGE_VALUE = '0123456789'.repeat(500);
const keychain = new Map<string, string>();
let writesUntilFailure: number;

beforeEach(() => {
  keychain.clear();
  writesUntilFailure = Infinity;
  const { getItemAsync, setItemAsync, deleteItemAsync } = jest.mocked(SecureStore);
  getItemAsync.mockImplementation(async (key) => keychain.get(key) ?? null);
  deleteItemAsync.mockImplementation(async (key) => void keychain.delete(key));
  setItemAsync.mockImplementation(async (key, value) => {
    const bytes = Buffer.from(value);
    if (bytes.length > MAX_VALUE_BYTES || writesUntilFailure === 0) throw new Error('Write failed');
    writesUntilFailure -= 1;
    keychain.set(key, bytes.toString());
  });
});

test('returns null for a missing key', async () => {
  expect(await deviceSecureStorage.getItem(KEY)).toBeNull();
});

test.each([
  ['an empty value', ''],
  ['a 5 KB value', LARGE_VALUE],
  ['surrogate pairs at chunk boundaries', `a${'💪'.repeat(2000)}`],
])('round-trips %s', async (_, value) => {
  await deviceSecureStorage.setItem(KEY, value);

  expect(await deviceSecureStorage.getItem(KEY)).toBe(value);
});

test.each([0, 1, 10])(
  'keeps the previous value after a failure at write %i',
  async (writeIndex) => {
    await deviceSecureStorage.setItem(KEY, 'previous');
    writesUntilFailure = writeIndex;

    await expect(deviceSecureStorage.setItem(KEY, LARGE_VALUE)).rejects.toThrow('Write failed');

    expect(await deviceSecureStorage.getItem(KEY)).toBe('previous');
  },
);

test('applies concurrent writes in call order', async () => {
  await Promise.all([
    deviceSecureStorage.setItem(KEY, LARGE_VALUE),
    deviceSecureStorage.setItem(KEY, 'last'),
  ]);

  expect(await deviceSecureStorage.getItem(KEY)).toBe('last');
});

test('returns null instead of a value with a missing chunk', async () => {
  await deviceSecureStorage.setItem(KEY, LARGE_VALUE);
  keychain.delete(`${KEY}.chunk-0-3`);

  expect(await deviceSecureStorage.getItem(KEY)).toBeNull();
});

test('leaves no chunk after an overwrite and a deletion', async () => {
  await deviceSecureStorage.setItem(KEY, LARGE_VALUE);
  await deviceSecureStorage.setItem(KEY, 'short');

  await deviceSecureStorage.deleteItem(KEY);

  expect(keychain.size).toBe(0);
});
