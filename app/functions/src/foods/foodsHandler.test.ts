import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import express from 'express';
import fc from 'fast-check';

import { buildFixtureImage } from '../testing/fixtureCatalog';
import { createFoodsHandler } from './foodsHandler';
import { openCatalog, type Catalog } from './openCatalog';

jest.mock('firebase-functions/logger');

let catalog: Catalog;
let loadCatalog: jest.Mock<Promise<Catalog>, []>;
let server: Server;

beforeAll(async () => {
  catalog = openCatalog(await buildFixtureImage());
});

beforeEach(async () => {
  loadCatalog = jest.fn(() => Promise.resolve(catalog));
  server = express().use(createFoodsHandler(loadCatalog)).listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(() => {
  server.close().closeAllConnections();
});

function requestFoods(queryString: string, init?: RequestInit) {
  return fetch(`http://127.0.0.1:${(server.address() as AddressInfo).port}/?${queryString}`, init);
}

test('returns a JSON array of foods', async () => {
  const response = await requestFoods('q=vanilla+whey&group=protein&staple=false&offset=0');

  expect(await response.json()).toEqual([
    {
      id: 'usda-9000403',
      name: 'Vanilla Whey Protein Powder',
      brand: 'Iron Peak',
      group: 'protein',
      staple: false,
      per100g: { kcal: 400, protein: 80, carb: 10, fat: 5 },
      serving: { description: '1 scoop', grams: 30 },
      basisUnit: 'g',
      preparationState: null,
    },
  ]);
});

test('treats empty parameters as absent', async () => {
  const response = await requestFoods('q=&group=&staple=&offset=');

  expect(await response.json()).toEqual(catalog.searchFoods({ q: '' }));
});

test('lets clients cache results for an hour', async () => {
  const response = await requestFoods('q=rice');

  expect(response.headers.get('Cache-Control')).toBe('public, max-age=3600');
});

test('forbids caching if the request does', async () => {
  const response = await requestFoods('q=rice', { headers: { 'Cache-Control': 'no-store' } });

  expect(response.headers.get('Cache-Control')).toBe('no-store');
});

test('accepts a query of 100 characters', async () => {
  expect((await requestFoods(`q=${'a'.repeat(100)}`)).status).toBe(200);
});

test.each([
  ['q', `q=${'a'.repeat(101)}`],
  ['q', 'q=rice&q=oats'],
  ['group', 'group=fiber'],
  ['staple', 'staple=maybe'],
  ['offset', 'offset=-1'],
  ['offset', 'offset=1.5'],
  ['offset', 'offset=first'],
])('returns a 400 that names %s for %s', async (parameter, queryString) => {
  const response = await requestFoods(queryString);

  expect(response.status).toBe(400);
  expect(await response.json()).toEqual({ error: expect.stringMatching(`^${parameter}: `) });
});

test('returns 405 for a POST', async () => {
  expect((await requestFoods('q=rice', { method: 'POST' })).status).toBe(405);
});

test('returns an uncacheable 503 if the catalog fails to load', async () => {
  loadCatalog.mockRejectedValue(new Error('unavailable'));

  const response = await requestFoods('q=rice');

  expect(response.status).toBe(503);
  expect(response.headers.get('Cache-Control')).toBe('no-store');
});

test('retries a failed load on the next request', async () => {
  loadCatalog.mockRejectedValueOnce(new Error('unavailable'));
  await requestFoods('q=rice');

  expect((await requestFoods('q=rice')).status).toBe(200);
});

test('loads the catalog once for concurrent and later requests', async () => {
  await Promise.all([requestFoods('q=rice'), requestFoods('q=oats')]);
  await requestFoods('q=milk');

  expect(loadCatalog).toHaveBeenCalledTimes(1);
});

test('never returns a 500 for any query string', async () => {
  const syntax = fc.constantFrom(
    ...'"\'*^:(){}+-%_\\\0 ',
    ' AND ',
    ' OR ',
    'NEAR(',
    'rice',
    '1234',
  );
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: syntax, size: 'medium' }));
  const value = fc.oneof(text.map(encodeURIComponent), fc.string(), fc.double().map(String));
  const name = fc.constantFrom('group', 'staple', 'offset', 'q', 'q[]', '__proto__');
  const otherParameters = fc.array(fc.tuple(name, value), { maxLength: 2 });

  await fc.assert(
    fc.asyncProperty(value, otherParameters, async (q, parameters) => {
      const queryString = [['q', q], ...parameters].map((pair) => pair.join('=')).join('&');

      expect([200, 400]).toContain((await requestFoods(queryString, { method: 'HEAD' })).status);
    }),
    { seed: 1, numRuns: 500 },
  );
});
