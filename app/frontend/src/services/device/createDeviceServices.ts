import { createDatabase } from '@/db/database';

import { createAssistant } from '../assistant';
import type { Billing } from '../billing';
import { createFoodCatalog } from '../foodCatalog';
import type { Services } from '../services';
import { deviceCamera } from './camera';
import { deviceFiles } from './files';
import { deviceNativeControls } from './nativeControls';
import { deviceNetwork } from './network';
import { deviceNotifications } from './notifications';
import { deviceSecureStorage } from './secureStorage';
import { openDeviceConnection } from './sqlite';

export function createDeviceServices(functionsUrl: string, billing: Billing): Services {
  return {
    assistant: createAssistant(functionsUrl),
    billing,
    camera: deviceCamera,
    database: createDatabase(openDeviceConnection),
    files: deviceFiles,
    foodCatalog: createFoodCatalog(functionsUrl),
    nativeControls: deviceNativeControls,
    network: deviceNetwork,
    notifications: deviceNotifications,
    secureStorage: deviceSecureStorage,
  };
}
