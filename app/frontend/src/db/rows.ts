import chunk from 'lodash/chunk';
import mapValues from 'lodash/mapValues';

import type { SqlConnection, SqlValue } from './sqlConnection';

/** How a field is stored: `scalar` as it is, `boolean` as 0 or 1, `json` as JSON text. */
type ColumnEncoding = 'scalar' | 'boolean' | 'json';

/** The mapping between the fields of `Row` and the equally named columns of a table. */
export interface Table<Row> {
  name: string;
  columns: Record<keyof Row, ColumnEncoding>;
}

/** Keeps an INSERT below SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 500;

function encodeValue(value: unknown, encoding: ColumnEncoding): SqlValue {
  if (encoding === 'json') return JSON.stringify(value);
  if (encoding === 'boolean') return Number(value);
  return value as SqlValue;
}

function decodeValue(value: unknown, encoding: ColumnEncoding): unknown {
  if (encoding === 'json') return JSON.parse(String(value));
  if (encoding === 'boolean') return value === 1;
  return value;
}

/** Returns the rows of `table` that `clause` selects, such as `WHERE date = ? ORDER BY id`. */
export async function readRows<Row>(
  connection: SqlConnection,
  table: Table<Row>,
  clause = '',
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  const storedRows = await connection.selectRows<Record<string, SqlValue>>(
    `SELECT ${table.name}.* FROM ${table.name} ${clause}`,
    parameters,
  );
  return storedRows.map(
    (storedRow) =>
      mapValues(table.columns, (encoding, column) =>
        decodeValue(storedRow[column], encoding),
      ) as Row,
  );
}

/**
 * Inserts `rows`. A stored row with the same unique key is deleted first, together with the rows
 * that reference it.
 */
export async function replaceRows<Row>(
  connection: SqlConnection,
  table: Table<Row>,
  rows: readonly NoInfer<Row>[],
): Promise<void> {
  const columns = Object.keys(table.columns) as (keyof Row & string)[];
  const columnList = columns.map((column) => `"${column}"`).join(', ');
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  for (const batch of chunk(rows, ROWS_PER_INSERT)) {
    await connection.runStatement(
      `REPLACE INTO ${table.name} (${columnList}) VALUES ${batch.map(() => rowPlaceholders).join(', ')}`,
      batch.flatMap((row) =>
        columns.map((column) => encodeValue(row[column], table.columns[column])),
      ),
    );
  }
}
