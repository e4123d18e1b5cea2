import type { Serving } from '@macrocycle/core';

import { formatGenericServing } from './formatServing';
import { formatGenericName } from './formatText';
import { parseNumber, parseOptionalNumber, readArchiveCsv } from './readArchiveCsv';
import type { GenericDataset } from './usdaArchives';
import type { UsdaFood } from './usdaFood';

/** The Foundation archive also lists laboratory samples, under other data types. */
const DATA_TYPES: Record<GenericDataset, string> = {
  survey: 'survey_fndds_food',
  sr_legacy: 'sr_legacy_food',
  foundation: 'foundation_food',
};
const UNDETERMINED_UNIT_ID = '9999';
/** Survey portions that are coding aids, not household measures. */
const CODING_PORTION = /^(Quantity not specified|Guideline amount)/;

const PORTION_COLUMNS = [
  'fdc_id',
  'seq_num',
  'amount',
  'measure_unit_id',
  'portion_description',
  'modifier',
  'gram_weight',
] as const;

/** Returns each food's first household portion, by `fdc_id`. */
async function readServings(archivePath: string): Promise<Map<number, Serving>> {
  const unitNames = new Map<string, string>();
  await readArchiveCsv(archivePath, 'measure_unit.csv', ['id', 'name'], ({ id, name }) => {
    if (id !== UNDETERMINED_UNIT_ID) unitNames.set(id, name);
  });

  const servings = new Map<number, Serving>();
  const sequenceNumbers = new Map<number, number>();
  await readArchiveCsv(archivePath, 'food_portion.csv', PORTION_COLUMNS, (row) => {
    const fdcId = parseOptionalNumber(row, 'fdc_id');
    const grams = parseOptionalNumber(row, 'gram_weight') ?? 0;
    if (fdcId === null || grams <= 0 || CODING_PORTION.test(row.portion_description)) return;
    const sequenceNumber = parseOptionalNumber(row, 'seq_num') ?? 0;
    if (sequenceNumber >= (sequenceNumbers.get(fdcId) ?? Infinity)) return;

    // The survey has no amount: it describes the whole portion, and its modifier is a code.
    const amount = parseOptionalNumber(row, 'amount');
    const description = amount
      ? [amount, unitNames.get(row.measure_unit_id), row.modifier].filter(Boolean).join(' ')
      : row.portion_description;
    sequenceNumbers.set(fdcId, sequenceNumber);
    servings.set(fdcId, { description: formatGenericServing(description), grams });
  });
  return servings;
}

export async function readGenericFoods(
  archivePath: string,
  dataset: GenericDataset,
): Promise<UsdaFood[]> {
  const servings = await readServings(archivePath);
  const foods: UsdaFood[] = [];
  await readArchiveCsv(archivePath, 'food.csv', ['fdc_id', 'data_type', 'description'], (row) => {
    if (row.data_type !== DATA_TYPES[dataset]) return;
    const fdcId = parseNumber(row, 'fdc_id');
    foods.push({
      fdcId,
      name: formatGenericName(row.description),
      brand: null,
      brandOwner: null,
      barcode: null,
      serving: servings.get(fdcId) ?? null,
      basisUnit: 'g',
    });
  });
  return foods;
}
