import { Readable } from 'node:stream';

import { STAPLES } from '@macrocycle/core';

import { writeFileAtomically } from '../app/functions/src/foods/writeFileAtomically';
import { buildCatalogImage, CATALOG_PATH } from '../app/functions/src/importer/buildCatalogImage';
import { importFoods } from '../app/functions/src/importer/importFoods';
import { resolveArchive } from '../app/functions/src/importer/usdaArchives';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { rejectionCounts, ...importedFoods } = await importFoods(resolveArchive, console.log);
  console.log('Rejected rows:');
  for (const [reason, rowCount] of Object.entries(rejectionCounts)) {
    console.log(`${rowCount.toLocaleString('en-US').padStart(11)}  ${reason}`);
  }

  console.log('Ranking and indexing');
  const image = buildCatalogImage(STAPLES, importedFoods);
  await writeFileAtomically(CATALOG_PATH, Readable.from(image));
  console.log(`Wrote ${CATALOG_PATH} (${Math.round(image.length / 1e6)} MB)`);
});
