import omit from 'lodash/omit';

import type { Database } from '@/db/database';

/**
 * Returns the rows of every table as sorted JSON strings. It omits `sequence`, whose values change
 * when the same rows are inserted again.
 */
export function dumpDatabase(database: Database): Promise<Record<string, string[]>> {
  return database.runTransaction(async (connection) => {
    const tables = await connection.selectRows<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    const rowsByTable: Record<string, string[]> = {};
    for (const { name } of tables) {
      const rows = await connection.selectRows<object>(`SELECT * FROM ${name}`);
      rowsByTable[name] = rows.map((row) => JSON.stringify(omit(row, 'sequence'))).sort();
    }
    return rowsByTable;
  });
}
