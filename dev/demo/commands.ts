import { PRODUCT_IDS } from '@macrocycle/core';

import { runAction } from '@/actions/action';
import type { Database } from '@/db/database';

import type { FakeBilling } from '../FakeBilling';
import { loadScenario } from './loadScenario';
import { FIRST_DAY, TEN_WEEKS_INTO_PREP } from './scenarios';

const SCENARIOS = [
  { name: 'New user', scenario: null },
  { name: 'First day', scenario: FIRST_DAY },
  { name: 'Ten weeks into prep', scenario: TEN_WEEKS_INTO_PREP },
];

const STORE_OUTCOMES = ['success', 'refused', 'pending', 'slow', 'unavailable'] as const;

export interface DemoCommand {
  name: string;
  callback: () => void;
}

/** Returns the commands of the browser's side panel and of the phone's developer menu. */
export function createDemoCommands(
  database: Database,
  billing: FakeBilling,
  reloadApp: () => void,
): DemoCommand[] {
  return [
    ...SCENARIOS.map(({ name, scenario }) => ({
      name: `Scenario: ${name}`,
      callback: () => runAction(database, loadScenario, scenario).then(reloadApp),
    })),
    { name: 'Pro: grant', callback: () => billing.simulatePurchase(PRODUCT_IDS.yearly) },
    { name: 'Pro: refund', callback: () => billing.simulateRefund() },
    ...STORE_OUTCOMES.map((outcome) => ({
      name: `Store: ${outcome}`,
      callback: () => {
        billing.outcome = outcome;
      },
    })),
  ];
}
