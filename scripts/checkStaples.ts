import { STAPLES, type Nutrients } from '@macrocycle/core';
import isMatch from 'lodash/isMatch';

import { readNutrients } from '../app/functions/src/importer/readNutrients';
import { resolveArchive, type UsdaDataset } from '../app/functions/src/importer/usdaArchives';
import { runCommand } from './runCommand';

const SOURCE_DATASETS: UsdaDataset[] = ['sr_legacy', 'survey', 'branded'];

async function readUsdaNutrients(fdcIds: number[]): Promise<Map<number, Nutrients>> {
  const entries: [number, Nutrients][] = [];
  for (const dataset of SOURCE_DATASETS) {
    entries.push(...(await readNutrients(await resolveArchive(dataset), fdcIds)));
  }
  return new Map(entries);
}

/** Sets exit code 1 unless every staple's `per100g` equals the USDA record of its `fdcId`. */
async function checkStaples(): Promise<void> {
  const nutrientsByFdcId = await readUsdaNutrients(STAPLES.map(({ fdcId }) => fdcId));
  const mismatches = STAPLES.filter(
    ({ fdcId, per100g }) => !isMatch(nutrientsByFdcId.get(fdcId) ?? {}, per100g),
  );
  for (const { id, fdcId, per100g } of mismatches) {
    const expected = nutrientsByFdcId.get(fdcId) ?? 'no such record';
    console.error(`${id} has`, per100g, `but USDA has, for fdcId ${fdcId},`, expected);
  }
  console.log(`${STAPLES.length - mismatches.length} of ${STAPLES.length} staples match USDA.`);
  if (mismatches.length > 0) process.exitCode = 1;
}

runCommand(checkStaples);
