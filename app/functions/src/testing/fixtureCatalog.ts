import path from 'node:path';

import { STAPLES } from '@macrocycle/core';

import { buildCatalogImage } from '../importer/buildCatalogImage';
import { importFoods } from '../importer/importFoods';
import { findArchive } from '../importer/usdaArchives';

/** Unpacked archives in USDA's layout. The brands and barcodes in them are fictional. */
const FIXTURE_DIRECTORY = path.join(__dirname, 'usda');

export function importFixtureFoods(): ReturnType<typeof importFoods> {
  return importFoods((dataset) => findArchive(FIXTURE_DIRECTORY, dataset));
}

/** Returns a catalog of the staples and the fixture archives. */
export async function buildFixtureImage(): Promise<Buffer> {
  return buildCatalogImage(STAPLES, await importFixtureFoods());
}
