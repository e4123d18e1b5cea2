import type { SqlConnection } from './sqlConnection';

/** Deletes every row of every table. */
export async function clearDatabase(connection: SqlConnection): Promise<void> {
  const tables = await connection.selectRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  for (const { name } of tables) await connection.runStatement(`DELETE FROM "${name}"`);
}
