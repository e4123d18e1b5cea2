import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFiles, SHARE_TIMEOUT_MS } from './files';

jest.mock('expo-document-picker');
jest.mock('expo-file-system', () => jest.requireActual('./testing/memoryFileSystem'));
jest.mock('expo-sharing');
jest.useFakeTimers();

async function shareCsv(text: string) {
  await deviceFiles.shareFile({ name: 'weights.csv', mimeType: 'text/csv', text });
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

function stubPickedFile(text: string) {
  const file = new File(Paths.cache, 'DocumentPicker', 'copy.json');
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'backup.json', uri: file.uri, lastModified: 0 }],
  });
  return file;
}

test('shares the latest text when a file name is reused', async () => {
  await shareCsv('first');

  const file = await shareCsv('second');

  expect(await file.text()).toBe('second');
});

test('resolves after the timeout when the share sheet reports no result', async () => {
  jest.mocked(shareAsync).mockReturnValueOnce(new Promise(jest.fn()));
  const onResolve = jest.fn();

  void shareCsv('text').then(onResolve);
  await jest.advanceTimersByTimeAsync(SHARE_TIMEOUT_MS);

  expect(onResolve).toHaveBeenCalled();
});

test('rejects when the share sheet fails to open', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No view controller'));

  await expect(shareCsv('text')).rejects.toThrow('No view controller');
});

test('returns the original name and the size of a picked file', async () => {
  stubPickedFile('{}');

  expect(await deviceFiles.pickFile()).toMatchObject({ name: 'backup.json', sizeBytes: 2 });
});

test('returns null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFiles.pickFile()).toBeNull();
});

test('deletes the cached copies of shared and picked files', async () => {
  const files = [await shareCsv('text'), stubPickedFile('{}')];

  await deviceFiles.deleteCachedFiles();

  expect(files.map((file) => file.exists)).toEqual([false, false]);
});

test('deletes an empty cache without an error', async () => {
  await deviceFiles.deleteCachedFiles();

  await expect(deviceFiles.deleteCachedFiles()).resolves.toBeUndefined();
});
