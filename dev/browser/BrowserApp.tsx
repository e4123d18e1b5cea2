import './preview.css';

import { PRODUCT_IDS } from '@macrocycle/core';
import { use, type ReactNode } from 'react';
import { TextInput } from 'react-native';

import { runAction } from '@/actions/action';
import { App } from '@/components/root/App';
import { updateSettings } from '@/db/settings';

import { createDemoCommands } from '../demo/commands';
import { loadScenario } from '../demo/loadScenario';
import type { LaunchOptions } from './launchOptions';
import { services } from './services';

// BottomSheetTextInput calls currentlyFocusedInput, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

/** Applies the `launch` query parameter and removes it, so that a reload keeps the data. */
async function applyLaunchOptions(): Promise<void> {
  const url = new URL(location.href);
  const json = url.searchParams.get('launch');
  if (json === null) return;

  const options: LaunchOptions = JSON.parse(json);
  url.searchParams.delete('launch');
  history.replaceState(null, '', url);
  await runAction(services.database, loadScenario, options.scenario);
  const { textScale } = options;
  await services.database.runTransaction((connection) => updateSettings(connection, { textScale }));
  if (options.isPro) await services.billing.simulatePurchase(PRODUCT_IDS.yearly);
  services.billing.outcome = options.billingOutcome ?? 'success';
  services.camera.permissionAnswer = options.permissionAnswer ?? 'granted';
  services.notifications.permissionAnswer = options.permissionAnswer ?? 'granted';
}

const launchPromise = applyLaunchOptions();
const demoCommands = createDemoCommands(services.database, services.billing, () =>
  location.assign('/'),
);

export default function BrowserApp(): ReactNode {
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
