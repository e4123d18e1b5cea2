import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { Firestore } from 'firebase-admin/firestore';

import { publishCatalog } from '../app/functions/src/foods/catalogStore';
import { CATALOG_PATH } from '../app/functions/src/importer/buildCatalogImage';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { project: projectId } = parseArgs({ options: { project: { type: 'string' } } }).values;
  if (!projectId) throw new Error('Usage: npm run catalog:publish -- --project <project id>');
  if (!existsSync(CATALOG_PATH)) {
    throw new Error(`${CATALOG_PATH} does not exist. Run "npm run catalog:build" first.`);
  }

  await publishCatalog(
    new Firestore({ projectId }),
    await readFile(CATALOG_PATH),
    (writtenCount, chunkCount) => console.log(`Uploaded chunk ${writtenCount} of ${chunkCount}`),
  );
  console.log(`Published to ${projectId}. Running instances keep the previous catalog.`);
});
