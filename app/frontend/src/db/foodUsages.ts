import type { SqlConnection } from './sqlConnection';

export async function writeLastUse(
  connection: SqlConnection,
  foodId: string,
  lastUsedAt: string,
): Promise<void> {
  await connection.runStatement(
    `INSERT INTO foodUsages (foodId, lastUsedAt) VALUES (?, ?)
     ON CONFLICT (foodId) DO UPDATE SET lastUsedAt = excluded.lastUsedAt`,
    [foodId, lastUsedAt],
  );
}
