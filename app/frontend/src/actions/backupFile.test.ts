import get from 'lodash/get';
import set from 'lodash/set';

import { parseValidBackup, VERSION_1_BACKUP_TEXT as BACKUP_TEXT } from '@/testing/backups';

import { parseBackup, readBackupFile } from './backupFile';

const INDENTED_TEXT = JSON.stringify(JSON.parse(BACKUP_TEXT), null, 2);

function editBackup(edit: (content: object) => void): string {
  const content = JSON.parse(BACKUP_TEXT);
  edit(content);
  return JSON.stringify(content);
}

function getRecords(content: object, path: string): unknown[] {
  return get(content, `data.${path}`, []);
}

test.each([
  ['a byte order mark', `\ufeff${BACKUP_TEXT}`],
  ['indentation and CRLF line endings', INDENTED_TEXT.replaceAll('\n', '\r\n')],
  ['blank lines around it', `\r\n${BACKUP_TEXT}\r\n\r\n`],
])('reads the same backup with %s', (_, text) => {
  expect(parseBackup(text)).toEqual({ backup: parseValidBackup(BACKUP_TEXT) });
});

test.each([
  ['no content', 'empty', ''],
  ['only white space', 'empty', '\ufeff\r\n'],
  ['CSV', 'foreign', 'Date,Weight\r\n2027-03-08,85'],
  ["another app's JSON", 'foreign', '{"format":"other-backup","version":1}'],
  ['a JSON literal', 'foreign', 'null'],
  ['half of a backup', 'incomplete', BACKUP_TEXT.slice(0, BACKUP_TEXT.length / 2)],
  ['all but the last byte', 'incomplete', BACKUP_TEXT.slice(0, -1)],
  ['a later version', 'newerVersion', '{"format":"macrocycle-backup","version":2}'],
  ['no version', 'damaged', '{"format":"macrocycle-backup"}'],
  ['no data', 'damaged', '{"format":"macrocycle-backup","version":1}'],
])('rejects a file with %s as %s', (_, errorCode, text) => {
  expect(parseBackup(text)).toEqual({ errorCode });
});

test.each([
  ['profile', null],
  ['profile.heightCm', 18],
  ['profile.targetDate', '9999-12-31'],
  ['profile.dietStartDate', '0001-01-01'],
  ['settings.textScale', 40],
  ['weightEntries', undefined],
  ['weightEntries[0].weightKg', '86'],
  ['weightEntries[0].date', '2027-02-30'],
  ['weightEntries[0].date', '2027-03-08'],
  ['insights[0].date', '2027-03-01'],
  ['planWeeks[0].startDate', '2027-03-09'],
  ['planDays[0].meals', []],
  ['planDays[0].meals[0].date', '2027-03-09'],
  ['planDays[0].meals[0].index', 1],
  ['planDays[0].meals[0].items[0].mealId', '2027-03-09-0'],
  ['planDays[0].meals[0].items[0].per100g.protein', 1e308],
  ['savedFoods[0].per100g.kcal', 1e308],
])('rejects a backup with %s set to %j', (path, value) => {
  const text = editBackup((content) => set(content, `data.${path}`, value));

  expect(parseBackup(text)).toEqual({ errorCode: 'damaged' });
});

test.each([
  'planWeeks',
  'planDays',
  'planDays[0].meals',
  'planDays[0].meals[0].items',
  'planDays[0].offPlanEntries',
  'weightEntries',
  'insights',
  'checkIns',
  'chatMessages',
  'savedFoods',
  'foodUsages',
  'shoppingTicks',
])('rejects a duplicate record in %s', (path) => {
  const text = editBackup((content) => {
    const records = getRecords(content, path);
    records.push(records[0]);
  });

  expect(parseBackup(text)).toEqual({ errorCode: 'damaged' });
});

test.each(['planWeeks', 'planDays', 'planDays[0].meals'])(
  'rejects a missing record in %s',
  (path) => {
    const text = editBackup((content) => getRecords(content, path).shift());

    expect(parseBackup(text)).toEqual({ errorCode: 'damaged' });
  },
);

test('rejects an oversized file without reading it', async () => {
  const readText = jest.fn();

  const result = await readBackupFile({ name: 'video.mov', sizeBytes: 64_000_001, readText });

  expect(result).toEqual({ errorCode: 'tooLarge' });
  expect(readText).not.toHaveBeenCalled();
});

test('rejects a file that cannot be read as text', async () => {
  const readText = jest.fn().mockRejectedValue(new Error('The text encoding is unknown'));

  const result = await readBackupFile({ name: 'photo.heic', sizeBytes: 2000, readText });

  expect(result).toEqual({ errorCode: 'unreadable' });
});
