import { createTemporaryDirectory } from '../testing/temporaryDirectory';
import { readBrandedFoods } from './readBrandedFoods';

const LABEL_HEADER =
  'fdc_id,gtin_upc,discontinued_date,' +
  'brand_name,brand_owner,serving_size,serving_size_unit,household_serving_fulltext';

interface Revision {
  fdcId: number;
  barcode?: string;
  publicationDate?: string;
  discontinuedDate?: string;
}

async function readFdcIds(revisions: Revision[]) {
  const foodRows = revisions.map(
    ({ fdcId, publicationDate = '' }) => `${fdcId},OATS,${publicationDate}`,
  );
  const labelRows = revisions.map(
    ({ fdcId, barcode = '400000000015', discontinuedDate = '' }) =>
      `${fdcId},${barcode},${discontinuedDate},,,,,`,
  );
  const directory = createTemporaryDirectory({
    'food.csv': ['fdc_id,description,publication_date', ...foodRows].join('\n'),
    'branded_food.csv': [LABEL_HEADER, ...labelRows].join('\n'),
  });
  return (await readBrandedFoods(directory, jest.fn())).map(({ fdcId }) => fdcId);
}

test('keeps the highest fdc_id of revisions without dates', async () => {
  expect(await readFdcIds([{ fdcId: 2 }, { fdcId: 10 }, { fdcId: 3 }])).toEqual([10]);
});

test('does not fall back to an older revision of a discontinued product', async () => {
  expect(await readFdcIds([{ fdcId: 1 }, { fdcId: 2, discontinuedDate: '2025-01-31' }])).toEqual(
    [],
  );
});

test('treats rows without a barcode as separate products', async () => {
  expect(
    await readFdcIds([
      { fdcId: 1, barcode: '' },
      { fdcId: 2, barcode: '' },
    ]),
  ).toEqual([1, 2]);
});

test('rejects an ambiguous publication_date', async () => {
  await expect(readFdcIds([{ fdcId: 1, publicationDate: '01/02/2024' }])).rejects.toThrow(
    'publication_date must be YYYY-MM-DD, found "01/02/2024"',
  );
});
