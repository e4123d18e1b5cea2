import { createFoodCatalog } from '../../../../app/frontend/src/services/foodCatalog';
import { startStubServer } from '../../../../app/functions/src/testing/stubServer';

describe("the app's client against the emulated function", () => {
  const functionsUrl = 'http://127.0.0.1:5001/demo-macrocycle/us-central1';
  const foodCatalog = createFoodCatalog(functionsUrl);

  // On a busy machine, the emulator's cold start can exceed the client's timeout.
  beforeAll(() => fetch(`${functionsUrl}/foods`, { method: 'HEAD' }));

  test('searches the published fixture catalog', async () => {
    const foods = await foodCatalog.searchFoods({ q: 'crème', group: 'fat', staple: false });

    expect(foods).toMatchObject([{ name: 'Crème Fraîche', brand: 'Meadowlife' }]);
  });

  test('rejects on an error status', async () => {
    await expect(foodCatalog.searchFoods({ q: '', offset: -1 })).rejects.toMatchObject({
      status: 400,
    });
  });

  test('rejects when signal is aborted', async () => {
    await expect(foodCatalog.searchFoods({ q: 'rice' }, AbortSignal.abort())).rejects.toThrow(
      'canceled',
    );
  });
});

test("the app's client rejects a response that is not a list of foods", async () => {
  const server = await startStubServer();
  server.setResponse(200, '<html>Sign in to this network</html>');

  const search = createFoodCatalog(server.url).searchFoods({ q: 'rice' }).finally(server.close);

  await expect(search).rejects.toThrow('expected array');
});

test("the app's client forbids caching of its searches", async () => {
  const server = await startStubServer();
  server.setResponse(200, []);

  await createFoodCatalog(server.url).searchFoods({ q: 'rice' }).finally(server.close);

  expect(server.requests).toMatchObject([{ headers: { 'cache-control': 'no-store' } }]);
});
