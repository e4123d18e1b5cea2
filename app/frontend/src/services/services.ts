import { createContext, use } from 'react';

import type { Database } from '@/db/database';

import type { Assistant } from './assistant';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { Files } from './files';
import type { FoodCatalog } from './foodCatalog';
import type { NativeControls } from './nativeControls';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { SecureStorage } from './secureStorage';

/** Everything that the app needs from the device and the network. An entry point supplies it. */
export interface Services {
  assistant: Assistant;
  billing: Billing;
  camera: Camera;
  database: Database;
  files: Files;
  foodCatalog: FoodCatalog;
  nativeControls: NativeControls;
  network: Network;
  notifications: Notifications;
  secureStorage: SecureStorage;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
