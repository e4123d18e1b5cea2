import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { ZipFile } from 'yazl';

import { createTemporaryDirectory } from '../testing/temporaryDirectory';
import { parseNumber, readArchiveCsv } from './readArchiveCsv';

function createZip(fileName: string, content: string) {
  const zipFile = new ZipFile();
  zipFile.addBuffer(Buffer.from('id\n1'), 'release/nutrient.csv');
  zipFile.addBuffer(Buffer.from(content), `release/${fileName}`);
  zipFile.end();
  return buffer(zipFile.outputStream);
}

async function readZipRows(zip: Buffer) {
  const archivePath = path.join(createTemporaryDirectory({ 'usda.zip': zip }), 'usda.zip');
  const rows: [number, string][] = [];
  await readArchiveCsv(archivePath, 'food.csv', ['fdc_id', 'description'], (row) => {
    rows.push([parseNumber(row, 'fdc_id'), row.description]);
  });
  return rows;
}

async function readRows(csv: string) {
  return readZipRows(await createZip('food.csv', csv));
}

test.each([
  ['quoted fields', '"fdc_id","description"\n"1","Oats, raw"\n'],
  ['other columns in another order', 'description,data_type,fdc_id\n"Oats, raw",sample,1'],
  ['a byte order mark', '\ufeff"fdc_id","description"\n1,"Oats, raw"'],
  ['CRLF line endings', 'fdc_id,description\r\n1,"Oats, raw"\r\n'],
  ['mixed line endings', 'fdc_id,description\r\n1,"Oats, raw"\n\n,\r\n'],
  ['blank rows', 'fdc_id,description\n\n1,"Oats, raw"\n  \n,\n'],
  ['a padded upper-case header', 'FDC_ID , Description\n1,"Oats, raw"'],
])('reads a file with %s', async (_variation, csv) => {
  expect(await readRows(csv)).toEqual([[1, 'Oats, raw']]);
});

test('keeps rows and multi-byte characters intact across stream chunks', async () => {
  const rows = await readRows(`fdc_id,description\n${'1,"Crème ""brûlée""\n米"\n'.repeat(20_000)}`);

  expect(rows).toEqual(Array(20_000).fill([1, 'Crème "brûlée"\n米']));
});

test('names a missing file', async () => {
  await expect(readZipRows(await createZip('branded_food.csv', 'fdc_id'))).rejects.toThrow(
    /Cannot read food\.csv in .*usda\.zip: no such file/,
  );
});

test('names a truncated archive', async () => {
  const zip = await createZip('food.csv', 'fdc_id,description');

  await expect(readZipRows(zip.subarray(0, 100))).rejects.toThrow(/usda\.zip: .*truncated/);
});

test.each([
  ['a missing column', 'fdc_id,name\n1,Oats', /food\.csv .*column description/],
  ['another delimiter', 'fdc_id;description\n1;Oats', /comma-separated .*"fdc_id;description"/],
  ['CR line endings', 'fdc_id,description\r1,Oats', /must end with LF or CRLF/],
  ['an empty file', '', /food\.csv .*the file is empty/],
  ['a truncated row', 'fdc_id,description\n1,Oats\n2', /row 3 .*expected 2 fields, found 1/],
  ['an invalid number', 'fdc_id,description\n"1,5",Oats', /row 2 .*fdc_id must be a number/],
])('names %s', async (_defect, csv, expectedMessage) => {
  await expect(readRows(csv)).rejects.toThrow(expectedMessage);
});
