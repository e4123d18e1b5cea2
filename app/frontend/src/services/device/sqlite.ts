import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/db/sqlConnection';

export async function openDeviceConnection(): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync('macrocycle.db');
  return {
    executeScript: (sql) => sqlite.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await sqlite.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters = []) => sqlite.getAllAsync(sql, parameters),
  };
}
