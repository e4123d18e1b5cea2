import { APPLICATION_ID } from '@macrocycle/core';

import createConfig from './app.config';
import appJson from './app.json';

function createConfigWithUrl(functionsUrl: string) {
  process.env.MACROCYCLE_FUNCTIONS_URL = functionsUrl;
  return createConfig({ config: {} });
}

beforeEach(() => {
  delete process.env.MACROCYCLE_FUNCTIONS_URL;
});

test('sets extra.functionsUrl without a trailing slash', () => {
  expect(createConfigWithUrl('https://functions.test/').extra?.functionsUrl).toBe(
    'https://functions.test',
  );
});

test('names MACROCYCLE_FUNCTIONS_URL when it is not set', () => {
  expect(() => createConfig({ config: {} })).toThrow(/MACROCYCLE_FUNCTIONS_URL.*not set/);
});

test.each(['functions.test', 'http://functions.test'])('rejects the URL %s', (functionsUrl) => {
  expect(() => createConfigWithUrl(functionsUrl)).toThrow('MACROCYCLE_FUNCTIONS_URL');
});

test('uses the identifier that the server verifies receipts against', () => {
  const { ios, android } = appJson.expo;

  expect([ios.bundleIdentifier, android.package]).toEqual([APPLICATION_ID, APPLICATION_ID]);
});
