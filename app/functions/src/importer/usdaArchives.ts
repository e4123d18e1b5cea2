import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { Duplex, type Readable } from 'node:stream';

import axios from 'axios';

import { writeFileAtomically } from '../foods/writeFileAtomically';

/** The datasets of unbranded foods. Of foods with one name, the earliest dataset's is listed. */
export const GENERIC_DATASETS = ['survey', 'sr_legacy', 'foundation'] as const;
export type GenericDataset = (typeof GENERIC_DATASETS)[number];
export type UsdaDataset = GenericDataset | 'branded';

const RELEASE_DATES: Record<UsdaDataset, string> = {
  survey: '2024-10-31',
  sr_legacy: '2018-04',
  foundation: '2025-12-18',
  branded: '2026-04-30',
};
const DOWNLOAD_BASE_URL = 'https://fdc.nal.usda.gov/fdc-datasets';
const DOWNLOAD_DIRECTORY = '.cache/usda';
const RESPONSE_TIMEOUT_MS = 60_000;
const PROGRESS_INTERVAL_BYTES = 25e6;

export type ProgressListener = (message: string) => void;

function getArchivePrefix(dataset: UsdaDataset): string {
  return `FoodData_Central_${dataset}_food_csv_`;
}

/** Returns the path of the latest release of `dataset` in `directory`, zipped or unpacked. */
export async function findArchive(directory: string, dataset: UsdaDataset): Promise<string> {
  const prefix = getArchivePrefix(dataset);
  const namePattern = new RegExp(`^${prefix}[\\d-]+(\\.zip)?$`);
  const fileName = (await readdir(directory)).toSorted().findLast((name) => namePattern.test(name));
  if (!fileName) throw new Error(`${directory} has no archive named ${prefix}<date>.zip.`);
  return path.join(directory, fileName);
}

/** Downloads `url` into `directory`, unless an earlier download completed, and returns its path. */
export async function downloadArchive(
  url: string,
  directory: string,
  onProgress: ProgressListener,
): Promise<string> {
  const archivePath = path.join(directory, path.posix.basename(url));
  if (existsSync(archivePath)) return archivePath;

  async function* reportProgress(chunks: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
    let byteCount = 0;
    for await (const chunk of chunks) {
      byteCount += chunk.length;
      if (byteCount % PROGRESS_INTERVAL_BYTES < chunk.length) {
        onProgress(`  ${Math.round(byteCount / 1e6)} MB`);
      }
      yield chunk;
    }
  }

  onProgress(`Downloading ${url}`);
  try {
    const response = await axios.get<Readable>(url, {
      responseType: 'stream',
      timeout: RESPONSE_TIMEOUT_MS,
    });
    await writeFileAtomically(archivePath, response.data, Duplex.from(reportProgress));
  } catch (error) {
    throw new Error(
      `Cannot download ${url} (${String(error)}). Set USDA_DIRECTORY to use local archives.`,
    );
  }
  return archivePath;
}

/** Returns the path of the archive of `dataset`: in `USDA_DIRECTORY` if set, else downloaded. */
export function resolveArchive(dataset: UsdaDataset): Promise<string> {
  const directory = process.env.USDA_DIRECTORY;
  if (directory) return findArchive(directory, dataset);
  const url = `${DOWNLOAD_BASE_URL}/${getArchivePrefix(dataset)}${RELEASE_DATES[dataset]}.zip`;
  return downloadArchive(url, DOWNLOAD_DIRECTORY, console.log);
}
