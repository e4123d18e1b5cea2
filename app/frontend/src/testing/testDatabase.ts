import { toInstant } from '@macrocycle/core';
import { MONDAY } from '@macrocycle/core/src/testing/createProfile';

import { runAction } from '@/actions/action';
import { createDatabase, type Database } from '@/db/database';

import { loadScenario } from '../../../../dev/demo/loadScenario';
import { FIRST_DAY, type Scenario } from '../../../../dev/demo/scenarios';
import { openNodeConnection } from './sqliteConnection';

export { FIRST_DAY, TEN_WEEKS_INTO_PREP, type Scenario } from '../../../../dev/demo/scenarios';
export { MONDAY };

/** 25 minutes before the reference profile's third meal. */
export const DEFAULT_NOW = toInstant(MONDAY, '13:05');

/** Returns an in-memory database that holds `scenario`, or no data if it is null. */
export async function createTestDatabase(
  scenario: Scenario | null = FIRST_DAY,
  now = DEFAULT_NOW,
): Promise<Database> {
  const database = createDatabase(async () => openNodeConnection());
  await runAction(database, loadScenario, scenario, now);
  return database;
}
