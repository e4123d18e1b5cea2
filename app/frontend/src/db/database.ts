import noop from 'lodash/noop';

import { migrateDatabase } from './migrateDatabase';
import type { SqlConnection } from './sqlConnection';

export type SqlOperation<Result> = (connection: SqlConnection) => Promise<Result>;

export interface Database {
  /** Runs `operation` in a transaction, after every earlier one. A rejection rolls it back. */
  runTransaction<Result>(operation: SqlOperation<Result>): Promise<Result>;
}

async function runAtomically<Result>(
  connection: SqlConnection,
  operation: SqlOperation<Result>,
): Promise<Result> {
  try {
    // BEGIN fails if a failed ROLLBACK left a transaction open, which the catch block then ends.
    await connection.executeScript('BEGIN');
    const result = await operation(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk; ROLLBACK then fails.
    await connection.executeScript('ROLLBACK').catch(noop);
    throw error;
  }
}

/** Returns a database that opens and migrates on first use, and tries again if that failed. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  let migratedConnection: SqlConnection | undefined;
  // Concurrent callers share one connection, so only a queue isolates their transactions.
  let queueTail: Promise<unknown> = Promise.resolve();

  async function openMigratedConnection(): Promise<SqlConnection> {
    const connection = await openConnection();
    await connection.executeScript('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    await runAtomically(connection, migrateDatabase);
    return connection;
  }

  return {
    runTransaction(operation) {
      const result = queueTail.then(async () => {
        migratedConnection ??= await openMigratedConnection();
        return runAtomically(migratedConnection, operation);
      });
      queueTail = result.catch(noop);
      return result;
    },
  };
}
