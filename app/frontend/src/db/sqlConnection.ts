export type SqlValue = string | number | null;

/** An open SQLite connection: expo-sqlite in the app, better-sqlite3 in tests and benchmarks. */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement that returns no rows. */
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}
