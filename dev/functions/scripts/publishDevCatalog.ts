import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { STAPLES } from '@macrocycle/core';

import {
  buildCatalogImage,
  CATALOG_PATH,
} from '../../../app/functions/src/importer/buildCatalogImage';
import { runCommand } from '../../../scripts/runCommand';
import { publishToEmulator } from './publishToEmulator';

runCommand(async () => {
  if (existsSync(CATALOG_PATH)) {
    await publishToEmulator(await readFile(CATALOG_PATH));
    console.log(`Serving the food catalog from ${CATALOG_PATH}.`);
  } else {
    await publishToEmulator(buildCatalogImage(STAPLES));
    console.log(
      'Serving only the staples. For all foods, run "npm run catalog:build" and restart.',
    );
  }
});
