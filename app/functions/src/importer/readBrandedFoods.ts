import { normalizeBarcode, type BasisUnit } from '@macrocycle/core';
import round from 'lodash/round';

import { formatBrandedServing } from './formatServing';
import { formatBrand, formatBrandedName, formatBrandOwner } from './formatText';
import { parseNumber, parseOptionalNumber, readArchiveCsv } from './readArchiveCsv';
import type { RejectionListener, UsdaFood } from './usdaFood';

/** USDA's other serving units (MG, IU, MC and none) are unreliable. */
const BASIS_UNITS = new Map<string, BasisUnit>([
  ['g', 'g'],
  ['gm', 'g'],
  ['grm', 'g'],
  ['ml', 'ml'],
  ['mlt', 'ml'],
]);

const LABEL_COLUMNS = [
  'fdc_id',
  'gtin_upc',
  'brand_name',
  'brand_owner',
  'serving_size',
  'serving_size_unit',
  'household_serving_fulltext',
  'discontinued_date',
] as const;
type LabelRow = Record<(typeof LABEL_COLUMNS)[number], string>;
type Label = Omit<UsdaFood, 'name'>;

/** Returns each row's `publication_date` as the number YYYYMMDD, or 0 if empty, by `fdc_id`. */
async function readPublicationDates(archivePath: string): Promise<Map<number, number>> {
  const dates = new Map<number, number>();
  await readArchiveCsv(archivePath, 'food.csv', ['fdc_id', 'publication_date'], (row) => {
    if (!/^(\d{4}-\d\d-\d\d)?$/.test(row.publication_date)) {
      throw new Error(`publication_date must be YYYY-MM-DD, found "${row.publication_date}"`);
    }
    dates.set(parseNumber(row, 'fdc_id'), Number(row.publication_date.replaceAll('-', '')));
  });
  return dates;
}

/** Returns the `fdc_id` of each barcode's latest revision. A tie goes to the higher `fdc_id`. */
async function findCurrentFdcIds(archivePath: string): Promise<Set<number>> {
  const dates = await readPublicationDates(archivePath);
  const compareRevisions = (first: number, second: number): number =>
    (dates.get(first) ?? 0) - (dates.get(second) ?? 0) || first - second;

  const fdcIdsByProduct = new Map<string | number, number>();
  await readArchiveCsv(archivePath, 'branded_food.csv', ['fdc_id', 'gtin_upc'], (row) => {
    const fdcId = parseNumber(row, 'fdc_id');
    const productKey = structuredClone(normalizeBarcode(row.gtin_upc)) ?? fdcId;
    const otherFdcId = fdcIdsByProduct.get(productKey);
    if (otherFdcId === undefined || compareRevisions(fdcId, otherFdcId) > 0) {
      fdcIdsByProduct.set(productKey, fdcId);
    }
  });
  return new Set(fdcIdsByProduct.values());
}

function parseLabel(row: LabelRow): Label {
  const basisUnit = BASIS_UNITS.get(row.serving_size_unit.toLowerCase().replace(/\.$/, ''));
  const grams = round(parseOptionalNumber(row, 'serving_size') ?? 0, 1);
  const description = formatBrandedServing(row.household_serving_fulltext);
  const brandOwner = formatBrandOwner(row.brand_owner);
  return {
    fdcId: parseNumber(row, 'fdc_id'),
    brand: formatBrand(row.brand_name) ?? brandOwner,
    brandOwner,
    barcode: normalizeBarcode(row.gtin_upc),
    serving: basisUnit && grams > 0 ? { description, grams } : null,
    basisUnit: basisUnit ?? 'g',
  };
}

/**
 * Returns the current revision of each product that is still sold. Retained text is cloned, because
 * a V8 substring keeps its whole CSV chunk in memory.
 */
export async function readBrandedFoods(
  archivePath: string,
  onRejection: RejectionListener,
): Promise<UsdaFood[]> {
  const currentFdcIds = await findCurrentFdcIds(archivePath);

  const foodsByFdcId = new Map<number, UsdaFood>();
  await readArchiveCsv(archivePath, 'branded_food.csv', LABEL_COLUMNS, (row) => {
    const fdcId = parseNumber(row, 'fdc_id');
    if (!currentFdcIds.has(fdcId)) onRejection('superseded revision');
    else if (row.discontinued_date !== '') onRejection('discontinued');
    else foodsByFdcId.set(fdcId, structuredClone({ ...parseLabel(row), name: '' }));
  });

  await readArchiveCsv(archivePath, 'food.csv', ['fdc_id', 'description'], (row) => {
    const food = foodsByFdcId.get(parseNumber(row, 'fdc_id'));
    if (food) food.name = structuredClone(formatBrandedName(row.description, food.brand));
  });
  return [...foodsByFdcId.values()];
}
