import Sqlite from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/db/sqlConnection';

/** Rethrows because errors of the native addon come from another realm and fail `instanceof Error`. */
async function callAddon<Result>(operation: () => Result): Promise<Result> {
  try {
    return operation();
  } catch (error) {
    throw new Error(String(error), { cause: error });
  }
}

/** Opens real SQLite in Node: in memory, from a file, or from a serialized database. */
export function openNodeConnection(source: string | Buffer = ':memory:'): SqlConnection {
  const sqlite = new Sqlite(source);
  return {
    executeScript: (sql) => callAddon(() => void sqlite.exec(sql)),
    runStatement: (sql, parameters = []) =>
      callAddon(() => void sqlite.prepare(sql).run(...parameters)),
    selectRows: <Row>(sql: string, parameters: SqlValue[] = []) =>
      callAddon(() => sqlite.prepare<SqlValue[], Row>(sql).all(...parameters)),
  };
}
