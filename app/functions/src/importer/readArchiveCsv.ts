import { on } from 'node:events';
import { createReadStream } from 'node:fs';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';

import truncate from 'lodash/truncate';
import Papa from 'papaparse';
import yauzl from 'yauzl';

const MAX_QUOTED_LENGTH = 60;

const openZipFile = promisify<string, yauzl.Options, yauzl.ZipFile>(yauzl.open);

async function openZipEntry(zipPath: string, fileName: string): Promise<Readable> {
  const zipFile = await openZipFile(zipPath, { lazyEntries: true });
  try {
    const entries = on(zipFile, 'entry', { close: ['end'] });
    zipFile.readEntry();
    for await (const [entry] of entries) {
      if (path.posix.basename(entry.fileName) === fileName) {
        return await promisify<yauzl.Entry, Readable>(zipFile.openReadStream.bind(zipFile))(entry);
      }
      zipFile.readEntry();
    }
    throw new Error('no such file in the archive');
  } finally {
    // The file descriptor stays open until the returned stream ends.
    zipFile.close();
  }
}

function parseCsv(stream: Readable, onFields: (fields: string[]) => void): Promise<void> {
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(stream.setEncoding('utf8'), {
      delimiter: ',',
      // Fields are trimmed, so this also reads CRLF and mixed line endings.
      newline: '\n',
      beforeFirstChunk: (text) => text.replace(Papa.BYTE_ORDER_MARK, ''),
      chunk: ({ data }) => data.forEach(onFields),
      complete: () => resolve(),
      error: (error) => {
        stream.destroy();
        reject(error);
      },
    });
  });
}

function createRowParser<Column extends string>(
  headerFields: string[],
  columns: readonly Column[],
): (fields: string[]) => Record<Column, string> {
  const header = headerFields.map((field) => field.trim().toLowerCase());
  if (header.some((field) => field.includes('\r'))) {
    throw new Error('lines must end with LF or CRLF, found CR');
  }
  const missingColumns = columns.filter((column) => !header.includes(column));
  if (missingColumns.length > 0) {
    const headerText = JSON.stringify(
      truncate(headerFields.join(','), { length: MAX_QUOTED_LENGTH }),
    );
    throw new Error(
      `the header has no comma-separated column ${missingColumns.join(', ')}, found ${headerText}`,
    );
  }
  const indexedColumns = columns.map((column) => ({ column, index: header.indexOf(column) }));
  return (fields) => {
    if (fields.length !== header.length) {
      throw new Error(`expected ${header.length} fields, found ${fields.length}`);
    }
    const row: Record<string, string> = {};
    for (const { column, index } of indexedColumns) row[column] = fields[index]?.trim() ?? '';
    return row;
  };
}

/**
 * Streams the CSV file `fileName` from `archivePath`, a ZIP file or its unpacked directory, and
 * calls `onRow` with the `columns` of each row. A rejection names the archive, file and row.
 */
export async function readArchiveCsv<Column extends string>(
  archivePath: string,
  fileName: string,
  columns: readonly Column[],
  onRow: (row: Record<Column, string>) => void,
): Promise<void> {
  let parseRow: ((fields: string[]) => Record<Column, string>) | undefined;
  let rowNumber = 0;
  try {
    const stream = archivePath.endsWith('.zip')
      ? await openZipEntry(archivePath, fileName)
      : createReadStream(path.join(archivePath, fileName));
    await parseCsv(stream, (fields) => {
      rowNumber += 1;
      if (fields.every((field) => field.trim() === '')) return;
      if (parseRow) onRow(parseRow(fields));
      else parseRow = createRowParser(fields, columns);
    });
    if (!parseRow) throw new Error('the file is empty');
  } catch (cause) {
    const location = rowNumber > 0 ? `row ${rowNumber} of ${fileName}` : fileName;
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new Error(`Cannot read ${location} in ${archivePath}: ${reason}`, { cause });
  }
}

/** Returns the number in `row[column]`, or null if the field is empty. */
export function parseOptionalNumber<Column extends string>(
  row: Record<Column, string>,
  column: Column,
): number | null {
  return row[column] === '' ? null : parseNumber(row, column);
}

export function parseNumber<Column extends string>(
  row: Record<Column, string>,
  column: Column,
): number {
  const value = Number(row[column]);
  if (row[column] === '' || !Number.isFinite(value)) {
    throw new Error(`${column} must be a number, found "${row[column]}"`);
  }
  return value;
}
