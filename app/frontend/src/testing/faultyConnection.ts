import type { SqlConnection, SqlValue } from '@/db/sqlConnection';

import { openNodeConnection } from './sqliteConnection';

export const FAULT_MESSAGE = 'SQLITE_IOERR: disk I/O error';

/** Real SQLite in memory, on which one chosen statement rejects instead of running. */
export class FaultyConnection implements SqlConnection {
  statementCount = 0;
  private faultIndex = -1;
  private readonly connection = openNodeConnection();

  /** Lets `successCount` more statements run and rejects the next one. */
  scheduleFault(successCount: number) {
    this.faultIndex = this.statementCount + successCount;
  }

  async executeScript(sql: string) {
    this.countStatement();
    return this.connection.executeScript(sql);
  }

  async runStatement(sql: string, parameters?: SqlValue[]) {
    this.countStatement();
    return this.connection.runStatement(sql, parameters);
  }

  async selectRows<Row>(sql: string, parameters?: SqlValue[]) {
    this.countStatement();
    return this.connection.selectRows<Row>(sql, parameters);
  }

  private countStatement() {
    const statementIndex = this.statementCount;
    this.statementCount += 1;
    if (statementIndex === this.faultIndex) throw new Error(FAULT_MESSAGE);
  }
}
