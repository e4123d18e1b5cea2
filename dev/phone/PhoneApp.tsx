import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import type { ReactNode } from 'react';

import { App } from '@/components/root/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { deviceSecureStorage } from '@/services/device/secureStorage';

import { createDemoCommands } from '../demo/commands';
import { getEmulatorUrl } from '../emulatorUrl';
import { FakeBilling } from '../FakeBilling';

// The emulators run on the computer that serves the bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const billing = new FakeBilling(deviceSecureStorage);
const services = createDeviceServices(getEmulatorUrl(hostname), billing);

void registerDevMenuItems(
  createDemoCommands(services.database, billing, () => void reloadAppAsync()),
);

export function PhoneApp(): ReactNode {
  return <App services={services} />;
}
