import './preview.css';
import './textInputPatches';
// Precedes expo-router, which reads the URL when it is imported and later writes it back.
import { launchOptions } from './launchParameter';

import { PRODUCT_IDS } from '@macrocycle/core';
import { use, type ReactNode } from 'react';

import { runAction } from '@/actions/action';
import { App } from '@/components/root/App';
import { updateSettings } from '@/db/settings';

import { createDemoCommands } from '../demo/commands';
import { loadScenario } from '../demo/loadScenario';
import type { LaunchOptions } from './launchOptions';
import { services } from './services';

async function applyLaunchOptions(options: LaunchOptions | null): Promise<void> {
  if (!options) return;

  await runAction(services.database, loadScenario, options.scenario);
  await services.database.runTransaction(async (connection) => {
    await updateSettings(connection, { textScale: options.textScale });
    if (options.sqlScript) await connection.executeScript(options.sqlScript);
  });
  if (options.isPro) await services.billing.simulatePurchase(PRODUCT_IDS.yearly);
  services.billing.outcome = options.billingOutcome ?? 'success';
  services.camera.permissionAnswer = options.permissionAnswer ?? 'granted';
  services.notifications.permissionAnswer = options.permissionAnswer ?? 'granted';
}

const launchPromise = applyLaunchOptions(launchOptions);
const demoCommands = createDemoCommands(services.database, services.billing, () =>
  location.assign('/'),
);

export function BrowserApp(): ReactNode {
  use(launchPromise);
  return (
    <>
      <main className="phone">
        <App services={services} />
      </main>
      <aside className="demo-panel">
        {demoCommands.map(({ name, callback }) => (
          <button key={name} onClick={callback}>
            {name}
          </button>
        ))}
      </aside>
    </>
  );
}
