import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { startStubServer, type StubServer } from '../testing/stubServer';
import { createTemporaryDirectory } from '../testing/temporaryDirectory';
import { downloadArchive, findArchive } from './usdaArchives';

describe('findArchive', () => {
  test('returns the latest complete release of the dataset', async () => {
    const directory = createTemporaryDirectory({
      'FoodData_Central_branded_food_csv_2025-04-24.zip': '',
      'FoodData_Central_branded_food_csv_2025-12-18.zip': '',
      'FoodData_Central_branded_food_csv_2026-04-30.zip.partial': '',
      'FoodData_Central_survey_food_csv_2026-10-31.zip': '',
    });

    expect(await findArchive(directory, 'branded')).toBe(
      path.join(directory, 'FoodData_Central_branded_food_csv_2025-12-18.zip'),
    );
  });

  test('names a missing archive', async () => {
    await expect(findArchive(createTemporaryDirectory(), 'survey')).rejects.toThrow(
      'no archive named FoodData_Central_survey_food_csv_<date>.zip',
    );
  });
});

describe('downloadArchive', () => {
  let server: StubServer;
  let directory: string;

  beforeEach(async () => {
    server = await startStubServer();
    directory = createTemporaryDirectory();
  });

  afterEach(() => server.close());

  function downloadFromServer() {
    return downloadArchive(`${server.url}/usda.zip`, directory, jest.fn());
  }

  test('saves the response body', async () => {
    server.setResponse(200, 'archive bytes');

    expect(readFileSync(await downloadFromServer(), 'utf8')).toBe('archive bytes');
  });

  test('reuses a completed download', async () => {
    server.setResponse(200, 'archive bytes');

    await downloadFromServer();
    await downloadFromServer();

    expect(server.requests).toHaveLength(1);
  });

  test('saves nothing for an error status', async () => {
    server.setResponse(404, 'not found');

    await expect(downloadFromServer()).rejects.toThrow(/usda\.zip .*404.*USDA_DIRECTORY/);
    expect(readdirSync(directory)).toEqual([]);
  });
});
